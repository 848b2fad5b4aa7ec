import { getDistanceMeters } from '../src/utils/distance';

import { expect, test } from './support/fixtures';
import { requireData } from './support/server';

test('searching a postcode centres the map on its coordinates', async ({ app, page, server }) => {
  const params = { path: { code: 'SW7 2DD' } };
  const expected = await requireData(server.createApi().GET('/postcodes/{code}', { params }));
  await app.launch();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('sw7 2dd');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect
    .poll(async () => getDistanceMeters(await app.getMapCamera(), expected))
    .toBeLessThan(10);
});

test('searching a postcode uncovers the map under an expanded Venue list', async ({
  app,
  page,
}) => {
  await app.launch();
  await page.getByRole('button', { name: 'Near me' }).click();
  await page.getByRole('button', { name: 'Expand the list' }).click();
  await expect(page.getByRole('button', { name: 'Collapse the list' })).toBeVisible();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('se10');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Expand the list' })).toBeInViewport();
});

test('searching an invalid postcode shows "Postcode not found"', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('sw7 2');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Postcode not found' })).toBeVisible();
  await app.expectAccessible();
});

test('a venue is found by another name and shows what is on', async ({ app, page, editor }) => {
  const venue = await editor.createVenue({ otherNames: ['V&A'] });
  const event = await editor.createEvent(venue.id);
  await app.launch();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('v&a');
  await page.getByRole('button', { name: new RegExp(`^${venue.name}`) }).click();

  await expect(page.getByRole('tab', { name: 'On now · 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: new RegExp(`^${event.title}`) })).toBeVisible();
  await app.expectAccessible();
});
