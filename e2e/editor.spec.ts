import { getLondonDate } from './support/dates';
import {
  addPhoto,
  getCard,
  getTextBox,
  openEditorArea,
  pickValue,
  saveAndDropResponse,
} from './support/editorArea';
import { expect, test } from './support/fixtures';
import { getButton, requestCode } from './support/members';
import { EDITOR_EMAIL, requireData } from './support/server';

const EXHIBITION_ROAD = { lat: 51.4966, lon: -0.1744 };

test('delivers a guest’s Missing venue message to the editor’s inbox', async ({
  app,
  editor,
  page,
}) => {
  await app.launch();
  await getButton(page, 'About and contact').click();
  await page.getByLabel('What’s it about?').selectOption({ label: 'Missing venue' });
  await getTextBox(page, 'Venue name').fill('Leighton House');
  await getTextBox(page, 'Message').fill('It has reopened.');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Thank you. Your message has been sent.')).toBeVisible();

  await openEditorArea(app, page, editor);
  await expect(getCard(page, 'Feedback inbox')).toContainText('1 new');
  await getCard(page, 'Feedback inbox').click();

  await expect(page.getByRole('article')).toContainText(
    /Missing venue.*Leighton House.*It has reopened\./,
  );
  await getButton(page, 'Add this venue').click();
  await expect(getTextBox(page, 'Name')).toHaveValue('Leighton House');
});

test('shows a guest the exhibition that an editor published in an empty catalogue', async ({
  app,
  editor,
  page,
}) => {
  await openEditorArea(app, page, editor);
  await getButton(page, 'Add a venue').click();
  await getTextBox(page, 'Name').fill('Science Museum');
  await getTextBox(page, 'Postcode').fill('sw7 2dd');
  await expect(page.getByLabel('The venue’s position')).toBeVisible();
  await getButton(page, 'Add venue').click();
  await expect(getButton(page, 'Venues: 1')).toBeVisible();

  await getCard(page, 'Events').click();
  await getButton(page, 'Add an event').first().click();
  await getTextBox(page, 'Title').fill('Engines of the Sky');
  await page.getByRole('radio', { name: 'Exhibition' }).click();
  await getCard(page, 'Science Museum').click();
  await pickValue(app, page, 'Start date', getLondonDate(0));
  await pickValue(app, page, 'End date', getLondonDate(30));
  await addPhoto(page, 'A jet engine');
  await getButton(page, 'Publish').click();
  await expect(getCard(page, 'Engines of the Sky')).toContainText('Published');

  await page.evaluate(() => localStorage.clear());
  await app.launch();
  await app.tapMap(EXHIBITION_ROAD);
  await page.getByTestId('venue-list').getByText('Science Museum').click();
  await page.getByText('Engines of the Sky').click();

  await expect(page.getByAltText('A jet engine')).not.toHaveJSProperty('naturalWidth', 0);
});

test('keeps both editors’ changes after a conflicting save', async ({ app, editor, page }) => {
  const { id, name, updatedAt } = await editor.createVenue();
  const params = { path: { id } };
  await openEditorArea(app, page, editor);
  await getCard(page, 'Venues').click();
  await getCard(page, name).click();
  await getTextBox(page, 'Description').fill('Mine');
  await requireData(
    editor.api.PATCH('/editor/venues/{id}', { params, body: { address: 'Theirs', updatedAt } }),
  );

  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Someone else saved first')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(getCard(page, name)).toContainText('Theirs');
  expect(await requireData(editor.api.GET('/editor/venues/{id}', { params }))).toMatchObject({
    address: 'Theirs',
    description: 'Mine',
  });
});

test('cancels the later dates of a weekly series', async ({ app, editor, page }) => {
  const venue = await editor.createVenue();
  await openEditorArea(app, page, editor);
  await getCard(page, 'Events').click();
  await getButton(page, 'Add an event').first().click();
  await getTextBox(page, 'Title').fill('Late Jazz');
  await getCard(page, venue.name).click();
  await pickValue(app, page, 'Start date', getLondonDate(1));
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await pickValue(app, page, 'Repeat until', getLondonDate(15));
  await getButton(page, 'Publish').click();

  await getCard(page, 'Late Jazz').nth(1).click();
  await getCard(page, 'Cancel event').click();
  await page.getByRole('radio', { name: 'This and all later dates' }).click();
  await page
    .getByRole('alertdialog', { name: 'Cancel 2 dates?' })
    .getByText('Cancel event')
    .click();

  await expect(getCard(page, 'Late Jazz')).toContainText(['Published', 'Cancelled', 'Cancelled']);
});

test('publishes every draft after Select all, on unloaded pages too', async ({
  app,
  editor,
  page,
}) => {
  await editor.createEvent((await editor.createVenue()).id, {
    status: 'draft',
    startDate: getLondonDate(1),
    endDate: getLondonDate(1),
    repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], until: getLondonDate(300) },
  });
  await openEditorArea(app, page, editor);
  await getButton(page, 'Drafts: 300').click();

  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Select all').click();
  await page.getByText('300 selected').waitFor();
  await getButton(page, 'Publish').click();
  await page.getByRole('alertdialog').getByText('Publish', { exact: true }).click();

  await page.getByText('No drafts').waitFor();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Drafts: 0')).toBeVisible();
});

test.describe('after the response to a create is lost', () => {
  test('saving again makes one news item', async ({ app, editor, page }) => {
    await openEditorArea(app, page, editor);
    await getCard(page, 'News').click();
    await getButton(page, 'Add news').first().click();
    await getTextBox(page, 'Title').fill('Open House weekend');
    await saveAndDropResponse(page, 'Add news item');

    await getButton(page, 'Add news item').click();

    await page.getByText('News item added').waitFor();
    expect((await requireData(editor.api.GET('/editor/news'))).items).toHaveLength(1);
  });

  test('the one venue takes a change typed since', async ({ app, editor, page }) => {
    await openEditorArea(app, page, editor);
    await getButton(page, 'Add a venue').click();
    await getTextBox(page, 'Name').fill('Science Museum');
    await app.tapMap(EXHIBITION_ROAD);
    await saveAndDropResponse(page, 'Add venue');

    await getTextBox(page, 'Address').fill('Typed since');
    await getButton(page, 'Add venue').click();
    await getButton(page, 'Save changes').click();

    await page.getByText('Changes saved').waitFor();
    expect((await requireData(editor.api.GET('/editor/venues'))).items).toMatchObject([
      { name: 'Science Museum', address: 'Typed since' },
    ]);
  });
});

test('opens the app on news that an editor has added', async ({ app, editor, page }) => {
  await openEditorArea(app, page, editor);
  await getCard(page, 'News').click();
  await getButton(page, 'Add news').first().click();
  await getTextBox(page, 'Title').fill('Open House weekend');
  await getButton(page, 'Add news item').click();
  await expect(getCard(page, 'Open House weekend')).toContainText('Showing');

  await app.launch();

  await expect(page.getByText('Open House weekend')).toBeVisible();
  await expect(getButton(page, 'Continue to map')).toBeVisible();
});

test('says Not allowed and keeps the form once the editor flag is revoked', async ({
  app,
  editor,
  page,
  server,
}) => {
  await openEditorArea(app, page, editor);
  await getCard(page, 'News').click();
  await getButton(page, 'Add news').first().click();
  await getTextBox(page, 'Title').fill('Open House weekend');
  await server.runQuery('UPDATE users SET is_editor = false');

  await getButton(page, 'Add news item').click();

  await expect(page.getByRole('alert').getByText('Not allowed')).toBeVisible();
  await expect(getTextBox(page, 'Title')).toHaveValue('Open House weekend');
});

test('keeps an open event form under the one that a new venue offers', async ({
  app,
  editor,
  page,
}) => {
  const { title, venue } = await editor.createEvent((await editor.createVenue()).id);
  await openEditorArea(app, page, editor);
  await getCard(page, 'Events').click();
  await getCard(page, title).click();
  await getTextBox(page, 'Title').fill('Typed');
  await getButton(page, `Venue: ${venue.name}`).click();
  await page.getByLabel('Find a venue').fill('Leighton House');
  await getButton(page, 'Add a venue').click();
  await app.tapMap(EXHIBITION_ROAD);
  await getButton(page, 'Add venue').click();

  await getButton(page, 'Add an event').click();
  await getButton(page, 'Venue: Leighton House').waitFor();
  await getButton(page, 'Back').click();

  await expect(getTextBox(page, 'Title')).toHaveValue('Typed');
});

test('saves what was typed once a signed-out editor has signed in again', async ({
  app,
  editor,
  page,
  server,
}) => {
  const { name } = await editor.createVenue();
  await openEditorArea(app, page, editor);
  await getCard(page, 'Venues').click();
  await getCard(page, name).click();
  await getTextBox(page, 'Address').fill('Typed');
  // Without its earlier challenge, the address may be sent a second code within the minute.
  await server.runQuery('TRUNCATE sessions, sign_in_challenges');
  await getButton(page, 'Save changes').click();

  await getButton(page, 'Sign in').click();
  await requestCode(page, EDITOR_EMAIL);
  await page.getByLabel('Six-digit code').fill(await server.readSignInCode(EDITOR_EMAIL));
  await getButton(page, 'Save changes').click();

  await expect(getCard(page, name)).toContainText('Typed');
});
