import { addPhoto, getCard, openEditorArea } from './support/editorArea';
import { test } from './support/fixtures';
import { chooseImportFile } from './support/imports';
import { getButton } from './support/members';
import { requireData } from './support/server';

test.beforeEach(async ({ app, editor, page }) => {
  await editor.createEvent((await editor.createVenue()).id, { status: 'draft' });
  await openEditorArea(app, page, editor);
});

test('the editor’s home and inbox are accessible', async ({ app, page, server }) => {
  const body = { type: 'missing_venue', message: 'Hi', replyEmail: 'guest@example.com' } as const;
  await requireData(server.createApi().POST('/feedback', { body }));
  await app.expectAccessible();
  await getCard(page, 'Feedback inbox').click();
  await page.getByRole('article').waitFor();
  await app.expectAccessible();
});

test('the venue list and form are accessible', async ({ app, page }) => {
  await getCard(page, 'Venues').click();
  await getCard(page, 'Victoria').waitFor();
  await app.expectAccessible();
  await getCard(page, 'Victoria').click();
  await page.getByRole('switch', { name: 'Opening hours are known' }).click();
  await app.expectAccessible();
});

test('the event list, form and preview are accessible', async ({ app, page }) => {
  await getCard(page, 'Events').click();
  await page.getByRole('checkbox').click();
  await app.expectAccessible();
  await page.getByRole('checkbox').click();
  await getCard(page, 'Patterns').click();
  await addPhoto(page, 'A length of silk');
  await app.expectAccessible();
  await getButton(page, 'Preview').click();
  await app.expectAccessible();
});

test('the news list and form are accessible', async ({ app, editor, page }) => {
  const { title } = await editor.createNewsItem();
  await getCard(page, 'News').click();
  await getCard(page, title).waitFor();
  await app.expectAccessible();
  await getCard(page, title).click();
  await getButton(page, 'Save changes').waitFor();
  await app.expectAccessible();
});

test('each step of an import is accessible', async ({ app, page }) => {
  const content = 'Name,Postcode\nClock Museum,SW7 2DD\nA,\nB,\nC,\nD,\n';
  await getCard(page, 'Import').click();
  await app.expectAccessible();
  await chooseImportFile(page, 'venues.csv', Buffer.from(content));
  await getButton(page, 'Import 1 venue').waitFor();
  await app.expectAccessible();
  await getCard(page, 'See all').click();
  await app.expectAccessible();
  await getButton(page, 'Back').click();
  await page.route('**/apply', async (route) => {
    await app.expectAccessible();
    await route.continue();
  });
  await getButton(page, 'Import 1 venue').click();
  await getButton(page, 'Done').waitFor();
  await app.expectAccessible();
});
