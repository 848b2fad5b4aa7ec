import { SOUTH_KENSINGTON } from '../dev/fakeDevice';
import { METERS_PER_LATITUDE_DEGREE } from '../src/utils/mapRegion';

import { expect, test } from './support/fixtures';

test('from 8 km away the route shows with "Best used when nearby"', async ({
  app,
  page,
  editor,
}) => {
  const venue = await editor.createVenue();
  await app.setPosition({ lat: venue.lat + 8000 / METERS_PER_LATITUDE_DEGREE, lon: venue.lon });
  await app.launch({ link: `venues/${venue.id}` });

  await page.getByRole('button', { name: `Walking directions to ${venue.name}` }).click();

  await expect(page.getByText('1 h 40 min · 8 km')).toBeVisible();
  await expect(page.getByTestId('map-polyline')).toBeAttached();
  await expect(page.getByText('Best used when nearby')).toBeVisible();
  await app.expectAccessible();
});

test('directions work offline for a venue in the list', async ({ app, page, editor }) => {
  const venue = await editor.createVenue();
  await editor.createEvent(venue.id);
  await app.launch();
  await app.tapMap(SOUTH_KENSINGTON);
  const walkButton = page.getByRole('button', { name: `Walking directions to ${venue.name}` });
  await expect(walkButton).toBeVisible();

  await app.setDevice({ isConnected: false });
  await walkButton.click();

  await expect(page.getByText('4 min · 300 m')).toBeVisible();
});

test.describe('with the sample catalogue', () => {
  test.use({ catalog: 'sample' });

  test('tapping South Kensington leads to directions to a museum', async ({ app, page }) => {
    await app.launch();
    await page.getByRole('button', { name: 'Continue to map' }).click();

    await app.tapMap(SOUTH_KENSINGTON);
    await page.getByRole('button', { name: /^Natural History Museum.*from the pin/ }).click();
    await page.getByRole('button', { name: 'Walking directions to Natural History' }).click();
    await expect(page.getByRole('heading', { name: /^\d min · \d+ m$/ })).toBeVisible();
    await page.getByRole('button', { name: 'Open in maps app' }).click();

    expect((await app.readDeviceLog()).walkingDestinations).toHaveLength(1);
  });
});
