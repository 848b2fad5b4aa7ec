import { expect, test } from '../support/fixtures';

import { createLongestListing } from './catalog';
import { captureFallbackStates } from './states';

test.describe('with the sample catalogue', () => {
  test.use({ catalog: 'sample' });

  test('captures What’s on and a section', async ({ app, page }) => {
    await app.launch({ link: 'whats-on' });
    await expect(page.getByText('Last chance')).toBeVisible();
    await app.captureScreen('listings');

    await page.getByRole('heading', { name: 'Must-see sites' }).scrollIntoViewIfNeeded();
    await app.setDevice({ isConnected: false });
    await app.captureScreen('listings-offline');

    await app.setDevice({ isConnected: true });
    await page.getByRole('button', { name: 'See all: Must-see sites' }).click();
    await app.captureScreen('listings-section');

    await page.route(/\/(events|listings)\?/, (route) => route.fulfill({ status: 503 }));
    await page.getByRole('radio', { name: 'Tomorrow' }).click();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await app.captureScreen('listings-section-error');
  });
});

test('captures the longest text, and the empty state', async ({ app, page, editor }) => {
  await createLongestListing(editor);
  await app.launch({ link: 'whats-on' });
  await app.captureScreen('listings-longest-text');
  for (const name of ['Free', 'Open', 'Step-free']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await app.captureScreen('listings-empty');
});

test('captures What’s on without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    {
      name: 'listings',
      pathPatterns: ['/listings?*'],
      openScreen: () => app.launch({ link: 'whats-on' }),
    },
  ));
