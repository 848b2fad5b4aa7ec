import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

import { createLongText } from './catalog';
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
  await openAbout(app, page);
  await app.captureScreen('about');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await app.captureScreen('about-invalid');
  await page.getByRole('textbox', { name: 'Message' }).fill('An idea');
  await app.setDevice({ isConnected: false });
  await page.getByRole('button', { name: 'Send', exact: true }).scrollIntoViewIfNeeded();
  await app.captureScreen('about-offline');
  await page.getByRole('button', { name: /^What we store/ }).click();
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
  await editor.createNewsItem({ title: createLongText(100), body: createLongText(5000) });
  await app.launch();
  await app.captureScreen('news-longest-text');
});

test('captures News without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    { name: 'news', pathPatterns: ['/news/active'], openScreen: () => openNews(app, page) },
  ));
