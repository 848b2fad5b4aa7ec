import type { Page } from '@playwright/test';

import type { AppDriver } from '../support/AppDriver';
import { test } from '../support/fixtures';

import { createLongestListing, createMuseum } from './catalog';
import { captureFallbackStates } from './states';

async function openSearch(app: AppDriver, page: Page, text: string) {
  await app.launch();
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill(text);
}

test('captures Search', async ({ app, page, editor }) => {
  await createMuseum(editor);
  await openSearch(app, page, '');
  await app.captureScreen('search-empty');
  await page.getByRole('searchbox').fill('museum');
  await page.getByRole('button', { name: /more dates/ }).click();
  await app.captureScreen('search-results');
  await page.getByRole('searchbox').fill('zz9 9zz');
  await app.captureScreen('search-not-found');
  await page.getByRole('searchbox').fill('sw7 2dd');
  await app.captureScreen('search-postcode');
  await page.getByRole('button', { name: /^SW7 2DD/ }).click();
  await openSearch(app, page, '');
  await app.captureScreen('search-recent');
});

test('captures the longest results, online and offline', async ({ app, page, editor }) => {
  await createLongestListing(editor);
  await openSearch(app, page, 'panoramas');
  await app.captureScreen('search-longest-text');
  await app.setDevice({ isConnected: false });
  await app.captureScreen('search-offline');
});

test('captures Search without data', ({ app, page, server }) =>
  captureFallbackStates(
    { app, page, server },
    {
      name: 'search',
      pathPatterns: ['/search?*'],
      openScreen: () => openSearch(app, page, 'tate'),
    },
  ));
