import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';
import { buildText } from '../support/longestText';
import { getButton } from '../support/members';

import { captureFallbackStates } from './states';

async function openAbout(app: AppDriver, page: Page) {
  await app.launch({ link: 'whats-on' });
  await page.getByRole('button', { name: 'About and contact' }).click();
}

async function openNews(app: AppDriver, page: Page) {
  await openAbout(app, page);
  await page.getByRole('button', { name: /^News/ }).click();
}

test('captures About', async ({ app, page }) => {
  test.slow();
  await openAbout(app, page);
  await app.captureScreen('about');
  await getButton(page, 'Send').click();
  await app.captureScreen('about-invalid');
  await page.route('**/feedback', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await page.getByRole('textbox', { name: 'Message' }).fill(buildText(2000));
  await getButton(page, 'Send').click();
  await app.captureScreen('about-error-longest-text');
  await getButton(page, 'Send').click();
  await app.captureScreen('about-sent');
  await page.getByRole('textbox', { name: 'Message' }).fill('An idea');
  await app.setDevice({ isConnected: false });
  await getButton(page, 'Send').scrollIntoViewIfNeeded();
  await app.captureScreen('about-offline');
  await page.getByRole('button', { name: /^What we store/ }).click();
  await page.getByText('Your location', { exact: true }).scrollIntoViewIfNeeded();
  await app.captureScreen('about-privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await app.captureScreen('about-discard');
});

test('captures News', async ({ app, page, editor }) => {
  await openNews(app, page);
  await app.captureScreen('news-empty');
  await editor.createNewsItem();
  await app.launch();
  await app.captureScreen('news');
  await editor.createNewsItem({ title: buildText(100), body: buildText(5000) });
  await app.launch();
  await app.captureScreen('news-longest-text');
});

test('captures News without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    { name: 'news', pathPatterns: ['/news/active'], openScreen: () => openNews(app, page) },
  ));
