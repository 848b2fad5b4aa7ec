import { getCard, openEditorArea } from '../support/editorArea';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';

import { captureScrolledTo } from './scrolled';

const VENUES = `Name of museum,Address,Postcode,Website,Founded
Clock Museum,1 Exhibition Road,SW7 2DD,https://example.com,1901
Café Hall and the Museum of Very Long Names,18 Ashwin Street,E8 3DL,www.example.com,1950
The Clock Museum,1 Exhibition Road,SW7 2DD,,1901
Mill House,2 Canal Street,M1 1AE,,1820
Print Room,13 Lincoln's Inn Fields,WC2A 3BP,,1837
`;

test.beforeEach(async ({ app, editor, page }) => {
  test.slow();
  await openEditorArea(app, page, editor);
  await getCard(page, 'Import').click();
});

test('captures a venue import from start to summary', async ({ app, page }) => {
  await app.captureScreen('import');
  await captureScrolledTo(app, page.getByRole('heading', { name: 'Export' }), 'import-export');
  await chooseImportFile(page, 'london-museums.csv', Buffer.from(VENUES));
  await expect(page.getByText('First rows')).toBeVisible();
  await app.captureScreen('import-preview');

  await page.getByRole('button', { name: /^Website/ }).scrollIntoViewIfNeeded();
  await app.captureScreen('import-columns');
  await page.getByRole('button', { name: /^Website/ }).click();
  await app.captureScreen('import-column-choice');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /See all/ }).click();
  await app.captureScreen('import-problems');
  await page.getByRole('button', { name: 'Back' }).click();

  const progress = { state: 'applying', processedRowCount: 3, totalRowCount: 5 };
  await page.route('**/editor/imports/*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: progress }),
  );
  await page.route('**/apply', async (route) => {
    await expect(page.getByText('3 of 5 rows')).toBeVisible();
    await app.captureScreen('import-progress');
    await route.continue();
  });
  await page.getByRole('button', { name: 'Import 3 venues' }).click();
  await expect(page.getByText('Import finished')).toBeVisible({ timeout: 30_000 });
  await app.captureScreen('import-summary');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('captures the encoding question, the venue choice and an unreadable file', async ({
  app,
  editor,
  page,
}) => {
  await editor.createVenue({ name: 'Assembly Hall' });
  await page.getByRole('tab', { name: 'Events' }).click();
  const events = 'Title,Date,Time,Price\nFauré by candlelight,3/4/27,7.30pm,£12\n';
  await chooseImportFile(page, 'spring.csv', Buffer.from(events, 'latin1'));
  await expect(page.getByText('Where was this file saved?')).toBeVisible();
  await app.captureScreen('import-encoding');

  await page.getByRole('button', { name: 'Excel on Windows' }).click();
  await page.getByRole('button', { name: /Choose a venue/ }).click();
  await captureScrolledTo(
    app,
    page.getByRole('heading', { name: 'Options' }),
    'import-venue-choice',
  );
  await page.getByRole('button', { name: /Assembly Hall/ }).click();
  await page.getByText('spring.csv').scrollIntoViewIfNeeded();
  await app.captureScreen('import-encoding-check');

  await page.getByRole('button', { name: 'Back' }).click();
  await chooseImportFile(page, 'cut-short.ics', Buffer.from('BEGIN:VCALENDAR\r\nBEGIN:VEVENT'));
  await expect(page.getByText('This file can’t be imported')).toBeVisible();
  await app.captureScreen('import-unreadable');
});
