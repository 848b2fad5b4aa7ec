import { SOUTH_KENSINGTON } from '../../dev/fakeDevice';
import { expect, test } from '../support/fixtures';

import { createLongestListing } from './catalog';
import { captureFallbackStates } from './states';

const WATFORD = { lat: 51.6565, lon: -0.3903 };

test.describe('with the sample catalogue', () => {
  test.use({ catalog: 'sample' });

  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await page.getByRole('button', { name: 'Continue to map' }).click();
  });

  test('captures the Map and the Venue list', async ({ app, page }) => {
    await expect(page.getByText(/things on today/)).toBeVisible();
    await app.captureScreen('map');

    await app.tapMap(SOUTH_KENSINGTON);
    await expect(page.getByText(/venues nearby/)).toBeVisible();
    await app.captureScreen('map-venue-list');

    await page.getByRole('button', { name: 'Expand the list' }).click();
    await app.captureScreen('map-venue-list-expanded');
  });
});

test('captures the denied and empty states, and the date picker', async ({ app, page }) => {
  await app.setDevice({ location: { status: 'denied', canAskAgain: false } });
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await app.captureScreen('map-location-denied');

  await page.getByRole('button', { name: 'Not now' }).click();
  await app.captureScreen('map-empty');

  await page.getByRole('button', { name: /Search date/ }).click();
  await app.captureScreen('map-date-picker');
});

test('captures an approximate position, and one that never arrives', async ({ app, page }) => {
  await app.setDevice({ location: { status: 'unavailable' } });
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await app.captureScreen('map-no-position');

  await app.setDevice({
    location: { status: 'located', position: SOUTH_KENSINGTON, isApproximate: true },
  });
  await page.getByRole('button', { name: 'Near me' }).click();
  await app.captureScreen('map-approximate-position');
});

test('captures a point outside London', async ({ app }) => {
  await app.launch();
  await app.tapMap(WATFORD);
  await app.captureScreen('map-outside-london');
});

test('captures venues that share a position', async ({ app, editor, page }) => {
  for (const category of ['gallery', 'music', 'theatre'] as const) {
    const venue = await editor.createVenue({ category, name: `Barbican ${category} hall` });
    await editor.createEvent(venue.id);
  }
  await app.launch();
  await page.getByRole('button', { name: '3 venues' }).dispatchEvent('click');
  await app.captureScreen('map-shared-position');
});

test('captures the longest text, and the list offline', async ({ app, editor, page }) => {
  await createLongestListing(editor);
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await app.captureScreen('map-longest-text');
  await app.setDevice({ isConnected: false });
  await app.captureScreen('map-offline');
});

test('captures the Map without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    { name: 'map', pathPatterns: ['/pins?*'], openScreen: () => app.launch() },
  ));

test('captures the Venue list without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    {
      name: 'map-venue-list',
      pathPatterns: ['/venues?*'],
      openScreen: () => app.launch().then(() => app.tapMap(SOUTH_KENSINGTON)),
    },
  ));
