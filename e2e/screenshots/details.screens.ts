import { getLondonDate } from '../support/dates';
import { test } from '../support/fixtures';
import { requireData } from '../support/server';

import { createLongestListing, createMuseum } from './catalog';
import { captureFallbackStates } from './states';

test('captures Venue detail', async ({ app, page, editor }) => {
  const { venue } = await createMuseum(editor);
  await app.launch({ link: `venues/${venue.id}` });
  await app.captureScreen('venue');
  await page.getByRole('button', { name: /^Today:/ }).click();
  await app.setDevice({ isConnected: false });
  await app.captureScreen('venue-offline');
  await page.mouse.wheel(0, 1000);
  await app.captureScreen('venue-scrolled');
});

test('captures a venue with nothing on, on a later search date', async ({ app, page, editor }) => {
  const venue = await editor.createVenue({ category: 'gallery', name: 'Serpentine South' });
  await app.launch({ link: `venues/${venue.id}` });
  await app.captureScreen('venue-empty');

  await editor.createEvent(venue.id, { startDate: getLondonDate(10) });
  await app.launch();
  await page.getByRole('button', { name: /Search date/ }).click();
  await app.confirmPicker(getLondonDate(12));
  await page.getByRole('button', { name: `${venue.name}, 1 event` }).dispatchEvent('click');
  await app.captureScreen('venue-search-date');
});

test('captures an archived venue', async ({ app, editor }) => {
  const { id, updatedAt } = (await createMuseum(editor)).venue;
  const body = { archived: true, updatedAt };
  await requireData(editor.api.PATCH('/editor/venues/{id}', { params: { path: { id } }, body }));
  await app.launch({ link: `venues/${id}` });
  await app.captureScreen('venue-archived');
});

test('captures the crash screen', async ({ app }) => {
  await app.launchAndCrash();
  await app.captureScreen('crash');
});

test('captures Event detail', async ({ app, page, editor, server }) => {
  const { event } = await createMuseum(editor);
  await app.launch({ link: `events/${event.id}`, session: await server.signIn() });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await app.captureScreen('event');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await app.captureScreen('event-calendar');
  await app.setDevice({ calendarAccess: 'denied', isConnected: false });
  await page.getByRole('button', { name: 'Add this day' }).click();
  await app.captureScreen('event-offline-calendar-denied');
});

test('captures a cancelled and a withdrawn event', async ({ app, editor }) => {
  const { id, updatedAt } = (await createMuseum(editor)).event;
  const body = { status: 'cancelled', updatedAt } as const;
  await requireData(editor.api.PATCH('/editor/events/{id}', { params: { path: { id } }, body }));
  await app.launch({ link: `events/${id}` });
  await app.captureScreen('event-cancelled');
  await app.launch({ link: `events/${crypto.randomUUID()}` });
  await app.captureScreen('event-withdrawn');
});

test('captures Walking directions', async ({ app, editor }) => {
  const link = `venues/${(await createMuseum(editor)).venue.id}/directions`;
  await app.launch({ link });
  await app.captureScreen('directions');
  await app.setPosition({ lat: 51.5246, lon: -0.0754 });
  await app.launch({ link });
  await app.captureScreen('directions-far');
  await app.setDevice({ location: { status: 'denied', canAskAgain: false } });
  await app.launch({ link });
  await app.captureScreen('directions-denied');
  await app.setDevice({ location: { status: 'unavailable' }, isConnected: false });
  await app.launch({ link });
  await app.captureScreen('directions-offline-no-position');
});

test('captures the longest text, with a photo', async ({ app, editor }) => {
  const { venue, event } = await createLongestListing(editor);
  await app.launch({ link: `events/${event.id}` });
  await app.captureScreen('event-longest-text');
  await app.launch({ link: `venues/${venue.id}` });
  await app.captureScreen('venue-longest-text');
  await app.launch({ link: `venues/${venue.id}/directions` });
  await app.captureScreen('directions-longest-text');
});

for (const [name, link] of [
  ['venue', `venues/${crypto.randomUUID()}`],
  ['event', `events/${crypto.randomUUID()}`],
  ['directions', `venues/${crypto.randomUUID()}/directions`],
] as const) {
  test(`captures the ${name} screen without data`, ({ app, page, server }) =>
    captureFallbackStates(
      { app, page, server },
      { name, pathPatterns: ['/venues/*', '/events/*'], openScreen: () => app.launch({ link }) },
    ));
}
