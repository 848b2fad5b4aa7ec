import { SOUTH_KENSINGTON } from '../dev/fakeDevice';
import { OFFLINE_COPY_KEY } from '../src/api/offline/offlineCopySync';

import { getLondonDate } from './support/dates';
import { expect, test } from './support/fixtures';

const GREENWICH = { lat: 51.481, lon: -0.0053 };

test.use({ catalog: 'sample' });

test.beforeEach(async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'Continue to map' }).click();
  await app.tapMap(SOUTH_KENSINGTON);
  await page.waitForFunction((key) => localStorage.getItem(key), OFFLINE_COPY_KEY);
  await app.setDevice({ isConnected: false });
  await app.launch();
});

test('searches Greenwich for tomorrow offline with the same result as online', async ({
  app,
  page,
}) => {
  const list = page.getByTestId('venue-list');
  await page.getByRole('button', { name: /Search date/ }).click();
  await app.confirmPicker(getLondonDate(1));
  await app.tapMap(GREENWICH);
  await expect(list).toContainText('Cutty Sark');
  const offlineText = await list.textContent();

  const onlineResponse = page.waitForResponse(/\/venues\?/);
  await app.setDevice({ isConnected: true });
  const { venues } = await (await onlineResponse).json();

  await expect(page.getByText('Offline')).toBeHidden();
  await expect(page.getByRole('heading', { name: `${venues.length} venues nearby` })).toBeVisible();
  await expect(list).toHaveText(offlineText ?? '');
});

test('opens a venue and its event offline from a name search', async ({ page }) => {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('cutty');

  await page.getByRole('button', { name: /^Cutty Sark/ }).click();
  await page
    .getByRole('button', { name: /Always on/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
});

test('says that a date beyond the copy is not downloaded', async ({ app, page }) => {
  await page.getByRole('button', { name: /Search date/ }).click();
  await app.confirmPicker(getLondonDate(8));
  await app.tapMap(GREENWICH);

  await expect(page.getByTestId('venue-list')).toContainText('Not downloaded yet');
});
