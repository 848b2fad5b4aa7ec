import type { Page } from '@playwright/test';

import { getCard, openEditorArea } from '../support/editorArea';
import { test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { buildText } from '../support/longestText';
import { getButton } from '../support/members';
import { requireData } from '../support/server';

const EDITOR_URLS = '**/editor/**';
const LONG_TITLE_START = 'Drawing';

/** The cards that lead from Profile to each screen that loads data. */
const CARD_PATHS = {
  home: ['Editor area'],
  venues: ['Editor area', 'Venues'],
  venue: ['Editor area', 'Venues', LONG_TITLE_START],
  events: ['Editor area', 'Events'],
  event: ['Editor area', 'Events', LONG_TITLE_START],
  news: ['Editor area', 'News'],
  'news-item': ['Editor area', 'News', LONG_TITLE_START],
  feedback: ['Editor area', 'Feedback inbox'],
};

/** Leaves each matching request unanswered, or answers it with `status`. */
async function interceptRequests(page: Page, url: string, status?: number) {
  await page.unrouteAll();
  await page.route(url, (route) => status && route.fulfill({ status }));
}

test.describe.configure({ timeout: 180_000 });

for (const [name, cardTitles] of Object.entries(CARD_PATHS)) {
  test(`Editor ${name} in each state`, async ({ app, editor, page, server }) => {
    const venue = await editor.createVenue({ name: buildText(120), address: buildText(300) });
    await editor.createEvent(venue.id, { title: buildText(150), status: 'draft' });
    await editor.createNewsItem({ title: buildText(100), body: buildText(5000) });
    const body = {
      type: 'missing_venue',
      venueName: buildText(120),
      message: buildText(2000),
      replyEmail: 'a.guest.with.a.very.long.address@subdomain.example.com',
    } as const;
    await requireData(server.createApi().POST('/feedback', { body }));
    await app.launch({ link: 'saved', session: editor.session });
    await getButton(page, 'Account').click();
    for (const title of cardTitles.slice(0, -1)) await getCard(page, title).click();

    async function captureState(state: string, expectedText?: string) {
      await getCard(page, cardTitles.at(-1) ?? '').click();
      if (expectedText) await page.getByText(expectedText).waitFor();
      await app.captureScreen(`editor-${name}-${state}`);
      await getButton(page, 'Back').click();
    }

    if (name !== 'home') await captureState('longest');
    await getCard(page, cardTitles.at(-1) ?? '').waitFor();
    await interceptRequests(page, EDITOR_URLS);
    await captureState('loading');
    await interceptRequests(page, EDITOR_URLS, 500);
    await captureState('error', 'Retry');
    await interceptRequests(page, EDITOR_URLS, 403);
    await captureState('not-allowed', 'Not allowed');
    await app.setDevice({ isConnected: false });
    await captureState('offline', 'Editing needs a connection');
  });
}

test('Editor screens with an empty catalogue', async ({ app, editor, page }) => {
  await openEditorArea(app, page, editor);
  await app.captureScreen('editor-home-empty');
  for (const name of ['venues', 'events', 'news', 'feedback'] as const) {
    await getCard(page, CARD_PATHS[name].at(-1) ?? '').click();
    await app.captureScreen(`editor-${name}-empty`);
    await getButton(page, 'Back').click();
  }
});

test('Editor after a 401', async ({ app, editor, page, server }) => {
  await openEditorArea(app, page, editor);
  await server.runQuery('DELETE FROM sessions');
  await getCard(page, 'Venues').click();
  await getButton(page, 'Sign in').waitFor();
  await app.captureScreen('editor-signed-out');
});

test('Import in each state', async ({ app, editor, page }) => {
  const content = `Name,Postcode,${buildText(60).replaceAll(',', '')}\n"${buildText(120)}",SW7 2DD,1\n`;
  const fileName = `${buildText(120).replaceAll(/\W+/g, '-')}.csv`;

  async function capturePreview(state: string, expectedText: string) {
    await chooseImportFile(page, fileName, Buffer.from(content));
    await page.getByText(expectedText, { exact: true }).waitFor();
    await app.captureScreen(`import-preview-${state}`);
    await getButton(page, 'Back').click();
  }

  await openEditorArea(app, page, editor);
  await getCard(page, 'Import').click();
  await capturePreview('longest', 'First rows');
  await chooseImportFile(page, 'headings.csv', Buffer.from('Name,Postcode\n'));
  await getButton(page, 'Choose another file').waitFor();
  await app.captureScreen('import-preview-empty');
  await getButton(page, 'Back').click();

  await interceptRequests(page, '**/apply', 503);
  await chooseImportFile(page, 'venues.csv', Buffer.from(content));
  await getButton(page, 'Import 1 venue').click();
  await page.getByText('Nothing was imported').waitFor();
  await app.captureScreen('import-failed');
  await getButton(page, 'Back').click();

  await interceptRequests(page, '**/preview');
  await capturePreview('loading', 'Preview');
  await interceptRequests(page, '**/preview', 500);
  await capturePreview('error', 'Retry');
  await app.setDevice({ isConnected: false });
  await app.captureScreen('import-offline');
  await app.setDevice({ isConnected: true });
  await interceptRequests(page, EDITOR_URLS, 403);
  await chooseImportFile(page, fileName, Buffer.from(content));
  await app.captureScreen('import-not-allowed');
});
