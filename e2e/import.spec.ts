import { getLondonDate } from './support/dates';
import { getCard, openEditorArea } from './support/editorArea';
import { expect, test } from './support/fixtures';
import { chooseImportFile } from './support/imports';

test.beforeEach(async ({ app, editor, page }) => {
  await openEditorArea(app, page, editor);
  await getCard(page, 'Import').click();
});

test('an editor imports venues from Excel on Windows, correcting a column', async ({
  app,
  page,
  server,
}) => {
  const content = 'Name;PC\r\nCafé Hall;SW7 2DD\r\nNowhere;\r\n';
  await chooseImportFile(page, 'venues.csv', Buffer.from(content, 'latin1'));
  await page.getByRole('button', { name: 'Excel on Windows' }).click();
  await expect(page.getByRole('group', { name: 'Refused: 2' })).toBeVisible();

  await page.getByRole('button', { name: /^PC/ }).click();
  await page.getByRole('radio', { name: 'Postcode' }).click();
  await page.getByRole('switch', { name: 'Publish site listings' }).click();
  await expect(page.getByText('1 site listing', { exact: true })).toBeVisible();
  await expect(page.getByText('Line 3 · PC')).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 venue' }).click();

  await expect(page.getByText('Import finished')).toBeVisible();
  const { data } = await server.createApi().GET('/pins');
  expect(data?.pins).toMatchObject([{ name: 'Café Hall', eventCount: 1 }]);
});

test('an editor imports a calendar at a chosen venue', async ({ editor, page }) => {
  await editor.createVenue({ name: 'Assembly Hall' });
  const calendar = [
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'UID:talk@example.com',
    'SUMMARY:=Friday talk',
    `DTSTART:${getLondonDate(7).replaceAll('-', '')}T183000`,
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  await page.getByRole('tab', { name: 'Events' }).click();
  await chooseImportFile(page, 'talks.ics', Buffer.from(calendar.join('\r\n')));
  await page.getByRole('button', { name: /Choose a venue/ }).click();
  await page.getByRole('button', { name: /Assembly Hall/ }).click();
  await page.getByRole('button', { name: 'Import 3 events' }).click();

  await page.getByRole('button', { name: 'Show drafts' }).click();

  await expect(page.getByRole('button', { name: /^=Friday talk.*Assembly Hall/ })).toHaveCount(3);
});

test('an export of events imports back unchanged', async ({ editor, page }) => {
  await editor.createEvent((await editor.createVenue()).id, { title: '=Fauré, “Requiem”' });
  await page.getByRole('tab', { name: 'Events' }).click();

  await page.getByRole('button', { name: /Export events/ }).click();
  const readSharedBytes = () =>
    page.evaluate(() => [...(window.fakeDevice.log.sharedFiles[0]?.bytes ?? [])]);
  await expect.poll(readSharedBytes).not.toEqual([]);
  await chooseImportFile(page, 'export.csv', Buffer.from(await readSharedBytes()));

  await expect(page.getByRole('group', { name: 'Unchanged: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('the summary arrives although the response to applying is lost', async ({ page }) => {
  await page.route('**/apply', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
  await chooseImportFile(page, 'venues.csv', Buffer.from('name,postcode\nClock Museum,SW7 2DD\n'));
  await page.getByRole('button', { name: 'Import 1 venue' }).click();

  await expect(page.getByText('1 venue has nothing listed', { exact: true })).toBeVisible({
    timeout: 20_000,
  });
});
