import { SOUTH_KENSINGTON } from '../../dev/fakeDevice';
import { getLondonDate } from '../support/dates';
import { expect, test } from '../support/fixtures';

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

test('captures the empty, denied and offline states', async ({ app, page }) => {
  await app.setDevice({ location: { status: 'denied', canAskAgain: false } });
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await app.captureScreen('map-location-denied');

  await page.getByRole('button', { name: 'Not now' }).click();
  await app.captureScreen('map-empty');

  await app.setDevice({ isConnected: false });
  await page.getByRole('button', { name: /Search date/ }).click();
  await app.captureScreen('map-date-picker');

  await app.confirmPicker(getLondonDate(30));
  await app.captureScreen('map-offline');
});
