import type { Page } from '@playwright/test';

import type { Event, SavedEvent } from '../src/api/types';

import { test as baseTest, expect } from './support/fixtures';
import { getButton, saveEvent, swipeLeft } from './support/members';
import { requireData } from './support/server';

const SHORT_SWIPE_DISTANCE = 110;
const LONG_SWIPE_DISTANCE = 260;

interface SavedList {
  event: Event;
  listServerItems(): Promise<SavedEvent[]>;
}

/** `saved` opens the Saved tab of a member with one event, whose reminder is At end. */
const test = baseTest.extend<{ saved: SavedList }>({
  saved: async ({ app, page, server, editor }, use) => {
    const { id } = await editor.createEvent((await editor.createVenue()).id, {
      description: 'Woven, printed and embroidered pieces.',
    });
    const session = await server.signIn();
    const { event } = await saveEvent(server, session, id, 'end');
    await app.launch({ link: 'saved', session });
    await expect(getRow(page, event)).toBeVisible();
    const api = server.createApi(session);
    await use({ event, listServerItems: async () => (await requireData(api.GET('/saved'))).items });
  },
});

function getRow(page: Page, event: Event) {
  return page.getByRole('button', { name: new RegExp(`^${event.title}`) });
}

test('an event unsaved offline leaves the list at once, and the server after reconnection', async ({
  app,
  page,
  saved,
}) => {
  await app.setDevice({ isConnected: false });

  await swipeLeft(getRow(page, saved.event), SHORT_SWIPE_DISTANCE);
  await getButton(page, 'Unsave').click();

  await expect(getRow(page, saved.event)).toBeHidden();
  await expect(page.getByText('1 change to send')).toBeVisible();
  expect(await saved.listServerItems()).toHaveLength(1);
  await app.setDevice({ isConnected: true });
  await expect.poll(saved.listServerItems).toEqual([]);
});

test('an offline unsave survives a restart', async ({ app, page, saved }) => {
  await app.setDevice({ isConnected: false });
  await getButton(page, `Unsave ${saved.event.title}`).click();
  await expect(getRow(page, saved.event)).toBeHidden();

  await app.launch({ link: 'saved' });

  await expect(page.getByText('Save events with the star to see them here.')).toBeVisible();
  await app.setDevice({ isConnected: true });
  await expect.poll(saved.listServerItems).toEqual([]);
});

test('a long swipe unsaves, and Undo restores the reminder choice', async ({ page, saved }) => {
  await swipeLeft(getRow(page, saved.event), LONG_SWIPE_DISTANCE);
  await expect.poll(saved.listServerItems).toEqual([]);

  await getButton(page, 'Undo').click();

  await expect.poll(saved.listServerItems).toMatchObject([{ reminder: 'end' }]);
  await expect(getRow(page, saved.event)).toBeVisible();
});

test('a saved event opens offline without ever having been viewed', async ({
  app,
  page,
  saved,
}) => {
  await app.setDevice({ isConnected: false });
  await app.launch({ link: 'saved' });

  await getRow(page, saved.event).click();

  await expect(page.getByText(saved.event.description)).toBeVisible();
  await expect(page.getByText(/Next email: .*, 08:00/)).toBeVisible();
});

test('Saved and its reminder sheet are accessible', async ({ app, page, saved }) => {
  await app.expectAccessible();

  await getButton(page, `Reminder for ${saved.event.title}: At end`).click();

  await app.expectAccessible();
});
