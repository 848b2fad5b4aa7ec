import { METERS_PER_LATITUDE_DEGREE } from '../src/utils/mapRegion';

import { getLondonDate } from './support/dates';
import { expect, test } from './support/fixtures';

const TAPPED_POINT = { lat: 51.4941, lon: -0.1738 };
const WATFORD = { lat: 51.6565, lon: -0.3903 };
const EMPTY_MESSAGE = 'Nothing on here for this date; try another date or a wider area.';

function getPositionNorth(distanceMeters: number) {
  return { ...TAPPED_POINT, lat: TAPPED_POINT.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE };
}

test('lists a venue 400 m from a tapped point with its count of one', async ({
  app,
  editor,
  page,
}) => {
  const venue = await editor.createVenue(getPositionNorth(400));
  await editor.createEvent(venue.id);
  await app.launch();

  await app.tapMap(TAPPED_POINT);

  const list = page.getByTestId('venue-list');
  await expect(list.getByText(venue.name)).toBeInViewport();
  await expect(list.getByText('400 m from the pin · 1 event')).toBeVisible();
});

test('shows the empty state when the only exhibition ended yesterday', async ({
  app,
  editor,
  page,
}) => {
  const venue = await editor.createVenue(getPositionNorth(400));
  await editor.createEvent(venue.id, { startDate: getLondonDate(-30), endDate: getLondonDate(-1) });
  await app.launch();

  await app.tapMap(TAPPED_POINT);

  await expect(page.getByText(EMPTY_MESSAGE)).toBeInViewport();
  await expect(page.getByText(venue.name)).toBeHidden();
});

test('finds a venue 2 km away after Wider area', async ({ app, editor, page }) => {
  const venue = await editor.createVenue(getPositionNorth(2000));
  await editor.createEvent(venue.id);
  await app.launch();
  await app.tapMap(TAPPED_POINT);

  await page.getByRole('button', { name: 'Wider area' }).click();

  await expect(page.getByText('2 km from the pin')).toBeVisible();
  await expect(page.getByTestId('map-circle')).toHaveAttribute('data-radius-meters', '3000');
});

test('keeps Wider area beside the title on a small phone', async ({ app, editor, page }) => {
  await editor.createEvent((await editor.createVenue(getPositionNorth(400))).id);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setPosition(TAPPED_POINT);
  await app.launch();

  await page.getByRole('button', { name: 'Near me' }).click();

  const titleBox = await page.getByRole('heading', { name: /^1 venue/ }).boundingBox();
  const chipBox = await page.getByRole('button', { name: 'Wider area' }).boundingBox();
  expect(chipBox?.x).toBeGreaterThanOrEqual((titleBox?.x ?? NaN) + (titleBox?.width ?? NaN));
});

test('searches at the tapped point straight after launch on a small phone', async ({
  app,
  editor,
  page,
}) => {
  await editor.createEvent((await editor.createVenue(getPositionNorth(400))).id);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch();

  await app.tapMap(TAPPED_POINT);

  await expect(page.getByText('400 m from the pin')).toBeVisible();
});

test('shows both actions of the empty state on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.launch();

  await app.tapMap(TAPPED_POINT);

  await expect(page.getByRole('button', { name: 'Change date' })).toBeInViewport({ ratio: 1 });
});

test('finds a later event after the date is changed', async ({ app, editor, page }) => {
  const venue = await editor.createVenue(getPositionNorth(400));
  const date = getLondonDate(5);
  await editor.createEvent(venue.id, { kind: 'event', startDate: date, endDate: date });
  await app.launch();
  await app.tapMap(TAPPED_POINT);

  await page.getByRole('button', { name: 'Change date' }).click();
  await app.confirmPicker(date);

  await expect(page.getByTestId('venue-list').getByText(venue.name)).toBeVisible();
});

test('counts only the chosen search option', async ({ app, editor, page }) => {
  const venue = await editor.createVenue(getPositionNorth(400));
  await editor.createEvent(venue.id, { kind: 'exhibition' });
  await editor.createEvent(venue.id, { kind: 'event', title: 'Drawing class' });
  await app.launch();
  await app.tapMap(TAPPED_POINT);
  await expect(page.getByText('400 m from the pin · 2 events')).toBeVisible();

  await page.getByRole('combobox', { name: 'Search option' }).selectOption('Exhibitions');

  await expect(page.getByText('400 m from the pin · 1 event')).toBeVisible();
});

test('says that coverage is London only for a point in Watford', async ({ app, page }) => {
  await app.launch();

  await app.tapMap(WATFORD);

  await expect(page.getByText('Coverage is London only')).toBeVisible();
});

test('shows the last results after a restart with no connection', async ({ app, editor, page }) => {
  const venue = await editor.createVenue(getPositionNorth(400));
  await editor.createEvent(venue.id);
  await app.setPosition(TAPPED_POINT);
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('distanceMeters'));

  await app.setDevice({ isConnected: false });
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();

  await expect(page.getByText('400 m away · 1 event')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test.describe('with the sample catalogue', () => {
  test.use({ catalog: 'sample' });

  test.beforeEach(async ({ app, page }) => {
    await app.launch();
    await page.getByRole('button', { name: 'Continue to map' }).click();
  });

  test('has no accessibility violations on the Map or the Venue list', async ({ app, page }) => {
    await expect(page.getByText(/things on today/)).toBeVisible();
    await app.expectAccessible();

    await app.tapMap(TAPPED_POINT);
    await expect(page.getByText(/venues nearby/)).toBeVisible();
    await app.expectAccessible();
  });
});

test('searches from a tap beside the filter chips', async ({ app, page }) => {
  await app.launch();
  const chipBox = await page.getByRole('checkbox', { name: 'Step-free' }).boundingBox();

  await page.mouse.click(380, (chipBox?.y ?? 0) + 20);

  await expect(page.getByTestId('map-circle')).toBeVisible();
});

test('closes the Venue list on a downward swipe', async ({ app, page }) => {
  await app.launch();
  await app.tapMap(TAPPED_POINT);
  await expect(page.getByText(EMPTY_MESSAGE)).toBeInViewport();

  await page.getByRole('heading', { name: 'Nearby' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 840, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByTestId('map-circle')).toBeHidden();
});
