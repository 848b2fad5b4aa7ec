import { expect, test } from './support/fixtures';

test('opens the Map directly when there is no active news', async ({ app, page }) => {
  await app.launch();

  await expect(page.getByRole('region', { name: 'Map of London' })).toBeVisible();
});
