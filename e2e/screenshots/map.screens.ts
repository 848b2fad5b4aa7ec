import { SOUTH_KENSINGTON } from '../../dev/fakeDevice';
import { expect, test } from '../support/fixtures';

import { createLongestListing } from './catalog';
import { captureFallbackStates } from './states';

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
