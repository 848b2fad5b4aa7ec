import type { Page } from '@playwright/test';

import type { Session } from '../src/api/types';

import { getLondonDate } from './support/dates';
import type { Editor } from './support/editor';
import { expect, test } from './support/fixtures';
import { saveEvent } from './support/members';
import { deliverDueEmails } from './support/reminders';
import { requireData, type Server } from './support/server';

const TITLE = 'Patterns of the Silk Road';
const START_DATE = getLondonDate(3);

async function createUpcomingEvent(editor: Editor) {
  const venue = await editor.createVenue();
  return editor.createEvent(venue.id, {
    title: TITLE,
    startDate: START_DATE,
    endDate: getLondonDate(10),
  });
}

/** Signs the member in and saves an event that starts in three days, with both reminders. */
async function saveUpcomingEvent(server: Server, editor: Editor) {
  const event = await createUpcomingEvent(editor);
  const session = await server.signIn();
  await saveEvent(server, session, event.id);
  return { event, session };
}

async function listReminderStates(server: Server, session: Session) {
  const { items } = await requireData(server.createApi(session).GET('/saved'));
  return items.flatMap((item) => [item.startReminderState, item.endReminderState]);
}

/** Delivers the start reminder, and follows its link labelled `name`. */
async function followReminderLink(page: Page, server: Server, name: string) {
  const [email] = await deliverDueEmails(server, `${START_DATE}T08:00`);
  await page.setContent(email?.html ?? '');
  await page.getByRole('link', { name }).click();
}

test('a saved event sends one email at 08:00 on its start date', async ({
  app,
  page,
  server,
  editor,
}) => {
  const event = await createUpcomingEvent(editor);
  const session = await server.signIn();
  await app.launch({ link: `events/${event.id}`, session });
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Reminder: Both')).toBeVisible();
  await expect(page.getByText(/Next email: .+, 08:00/)).toBeVisible();

  expect(await deliverDueEmails(server, `${START_DATE}T07:59`)).toEqual([]);
  expect(await deliverDueEmails(server, `${START_DATE}T08:00`)).toMatchObject([
    { subject: `Starts today: ${TITLE}` },
  ]);
  expect(await deliverDueEmails(server, `${START_DATE}T08:01`)).toEqual([]);

  expect(await listReminderStates(server, session)).toEqual(['sent', 'pending']);
  await app.launch({ link: `events/${event.id}` });
  await expect(page.getByText(/Start email sent/)).toBeVisible();
});

test('cancelling a saved event skips its reminders and tags it in Saved', async ({
  app,
  page,
  server,
  editor,
}) => {
  const { event, session } = await saveUpcomingEvent(server, editor);
  expect(await listReminderStates(server, session)).toEqual(['pending', 'pending']);

  await requireData(
    editor.api.PATCH('/editor/events/{id}', {
      params: { path: { id: event.id } },
      body: { status: 'cancelled', updatedAt: event.updatedAt },
    }),
  );

  await app.launch({ link: 'saved', session });
  await expect(page.getByText(TITLE)).toBeVisible();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  expect(await listReminderStates(server, session)).toEqual(['skipped', 'skipped']);
  expect(await deliverDueEmails(server, `${START_DATE}T08:00`)).toMatchObject([
    { subject: `Cancelled: ${TITLE}` },
  ]);
});

test('a reminder links to a page that opens the event', async ({ app, page, server, editor }) => {
  const { event } = await saveUpcomingEvent(server, editor);

  await followReminderLink(page, server, 'View event');

  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `hereabouts://events/${event.id}`,
  );
  await app.expectAccessible();
});

test('a reminder links to a page that stops further emails', async ({ page, server, editor }) => {
  const { session } = await saveUpcomingEvent(server, editor);
  await followReminderLink(page, server, 'Stop reminder emails');

  await page.getByRole('button', { name: 'Stop reminder emails' }).click();

  await expect(page.getByRole('heading', { name: 'Reminder emails are off' })).toBeVisible();
  expect(await listReminderStates(server, session)).toEqual(['sent', 'skipped']);
});

test('the development mailbox delivers the reminders due at a chosen time', async ({
  page,
  server,
  editor,
}) => {
  await saveUpcomingEvent(server, editor);
  await page.goto(server.mailboxUrl);

  await page.getByLabel('Deliver the reminders due at').fill(`${START_DATE}T08:00`);
  await page.getByRole('button', { name: 'Deliver' }).click();

  await expect(page.getByRole('heading', { name: `Starts today: ${TITLE}` })).toBeVisible();
});
