import { expect, test } from '../support/fixtures';

test.describe('with the sample catalogue', () => {
  test.use({ catalog: 'sample' });

  test('captures What’s on and a section', async ({ app, page }) => {
    await app.launch({ link: 'whats-on' });
    await expect(page.getByText('Last chance')).toBeVisible();
    await app.captureScreen('listings');

    await page.getByRole('button', { name: 'See all: Must-see sites' }).click();
    await app.captureScreen('listings-section');
  });
});

test('captures the empty, loading, error and offline states', async ({ app, page }) => {
  await app.launch({ link: 'whats-on' });
  await page.getByRole('checkbox', { name: 'Free', exact: true }).click();
  await app.captureScreen('listings-empty');

  await page.route('**/listings?*', () => undefined);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await app.captureScreen('listings-loading');

  await page.route('**/listings?*', (route) => route.fulfill({ status: 503 }));
  await page.getByRole('checkbox', { name: 'Open' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.captureScreen('listings-error');

  await app.setDevice({ isConnected: false });
  await page.getByRole('checkbox', { name: 'Step-free' }).click();
  await app.captureScreen('listings-offline');
});
