import type { Page } from '@playwright/test';

import { getLondonDate } from '../support/dates';
import {
  addPhoto,
  getCard,
  getTextBox,
  openEditorArea,
  pickValue,
  saveAndDropResponse,
} from '../support/editorArea';
import { test } from '../support/fixtures';
import { getButton } from '../support/members';
import { requireData } from '../support/server';

import { captureScrolledTo } from './scrolled';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

test.describe.configure({ timeout: 180_000 });

test('Editor venues', async ({ app, editor, page }) => {
  await editor.createEvent((await editor.createVenue()).id);
  await editor.createVenue({
    name: 'Royal Albert Hall',
    category: 'music',
    address: 'Kensington Gore',
  });
  await openEditorArea(app, page, editor);
  await getCard(page, 'Venues').click();
  await app.captureScreen('editor-venues');

  await getButton(page, 'Add a venue').click();
  await getButton(page, 'Add venue').click();
  await page.getByRole('radio', { name: 'Site' }).click();
  await app.captureScreen('editor-venue-invalid');
  await getTextBox(page, 'Name').fill('Victoria & Albert Museum');
  await getTextBox(page, 'Postcode').fill('SW7 2DD');
  await captureScrolledTo(app, getHeading(page, 'Where it is'), 'editor-venue-position');

  await page.getByRole('switch', { name: 'Opening hours are known' }).click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await getButton(page, 'Add different hours').click();
  await pickValue(app, page, 'Closes', '22:00');
  await getButton(page, 'Add a special date').click();
  await pickValue(app, page, 'Special date', getLondonDate(20));
  await captureScrolledTo(app, getHeading(page, 'Opening'), 'editor-venue-hours');
  await captureScrolledTo(app, getHeading(page, 'Access'), 'editor-venue-access');

  await saveAndDropResponse(page, 'Add venue');
  await captureScrolledTo(app, getHeading(page, 'About'), 'editor-venue-save-failed');
  await page.getByRole('radio', { name: 'Museum' }).click();
  await getButton(page, 'Add venue').click();
  await getButton(page, 'Save changes').waitFor();
  await captureScrolledTo(app, getCard(page, 'Events at this venue'), 'editor-venue-retried');
  await getButton(page, 'Save changes').click();

  await page.getByText('Changes saved').waitFor();
  await page.getByText('Changes saved').waitFor({ state: 'hidden' });
  await getCard(page, 'Victoria and Albert Museum').click();
  await getCard(page, 'Archive venue').click();
  await app.captureScreen('editor-venue-archive');
  await page.getByRole('alertdialog').getByText('Archive venue').click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await getCard(page, 'Victoria and Albert Museum').click();
  await app.captureScreen('editor-venue-archived');
});

test('Editor events', async ({ app, editor, page }) => {
  const venue = await editor.createVenue();
  const startDate = getLondonDate(2);
  const { id, updatedAt } = await editor.createEvent(venue.id);
  await editor.createEvent(venue.id, {
    title: 'Fauré by Candlelight',
    status: 'draft',
    endDate: startDate,
  });
  await editor.createEvent(venue.id, {
    title: 'Late Jazz',
    kind: 'event',
    startDate,
    endDate: startDate,
    startTime: '19:30',
    repeat: { weekdays: [5], until: getLondonDate(16) },
  });
  await openEditorArea(app, page, editor);
  await getCard(page, 'Events').click();
  await app.captureScreen('editor-events');
  await page.getByRole('checkbox').click();
  await app.captureScreen('editor-events-selection');
  await getButton(page, 'Publish').click();
  await app.captureScreen('editor-events-publish');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getCard(page, 'Patterns').click();
  await getTextBox(page, 'Title').fill('Patterns of Asia');
  await requireData(
    editor.api.PATCH('/editor/events/{id}', {
      params: { path: { id } },
      body: { title: 'Silk', updatedAt },
    }),
  );
  await getButton(page, 'Save changes').click();
  await app.captureScreen('editor-event-conflict');
  await getButton(page, 'Save changes').click();

  await getCard(page, 'Late Jazz').first().click();
  await captureScrolledTo(app, getCard(page, 'Duplicate'), 'editor-event-actions');
  await getCard(page, 'Cancel event').click();
  await app.captureScreen('editor-event-scope');
  await getButton(page, 'Close').click();

  await getCard(page, 'Duplicate').click();
  await getButton(page, `Venue: ${venue.name}`).click();
  await app.captureScreen('editor-event-new');
  await getCard(page, venue.name).click();
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await pickValue(app, page, 'Repeat until', getLondonDate(60));
  await captureScrolledTo(app, getHeading(page, 'When'), 'editor-event-times');
  await captureScrolledTo(app, page.getByText('Repeat on'), 'editor-event-repeat');
  await addPhoto(page, 'The Hereabouts pin');
  await captureScrolledTo(app, getHeading(page, 'About'), 'editor-event-photo');
  await getButton(page, 'Preview').click();
  await app.captureScreen('editor-event-preview');
});

test('Editor home, news and feedback', async ({ app, editor, page, server }) => {
  await editor.createEvent((await editor.createVenue()).id);
  await editor.createNewsItem();
  await editor.createNewsItem({
    title: 'Open House weekend',
    activeFrom: `${getLondonDate(3)}T09:00`,
    activeTo: `${getLondonDate(5)}T18:00`,
  });
  const api = server.createApi();
  await requireData(
    api.POST('/feedback', {
      body: { type: 'improvement', message: 'Show the nearest Tube station.' },
    }),
  );
  await requireData(
    api.POST('/feedback', {
      body: {
        type: 'missing_venue',
        venueName: 'Leighton House',
        message: 'It has reopened, in Holland Park.',
        replyEmail: 'guest@example.com',
      },
    }),
  );
  await openEditorArea(app, page, editor);
  await app.captureScreen('editor-home');
  await captureScrolledTo(app, getCard(page, 'News'), 'editor-home-inbox');

  await getCard(page, 'News').click();
  await app.captureScreen('editor-news');
  await getCard(page, 'Late openings').click();
  await app.captureScreen('editor-news-item');
  await captureScrolledTo(app, getHeading(page, 'When it shows'), 'editor-news-window');
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await getCard(page, 'Feedback inbox').click();
  await getButton(page, 'Mark as handled').last().click();
  await app.captureScreen('editor-feedback');
});
