import { getLondonDate } from '../support/dates';
import type { Editor } from '../support/editor';
import { test } from '../support/fixtures';

const LONGEST_TEXT =
  'The Worshipful Company of Extraordinarily Long-Established Clockmakers '.repeat(3);

async function createMuseum(editor: Editor) {
  const venue = await editor.createVenue({
    description: 'Art, design and performance across five thousand years.',
    openingNotes: 'Some galleries close early on Fridays.',
    openingHours: {
      weekly: [0, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, opens: '05:00', closes: '17:45' })),
      exceptions: [{ date: getLondonDate(20) }],
    },
    stepFreeEntry: 'yes',
    hearingLoop: 'yes',
    websiteUrl: 'https://www.vam.ac.uk/',
  });
  const event = await editor.createEvent(venue.id, {
    startDate: getLondonDate(-90),
    endDate: getLondonDate(6),
    startTime: '10:00',
    endTime: '17:45',
    priceType: 'paid',
    priceNote: 'From £14',
    bookingUrl: 'https://tickets.example.com/',
    accessFeatures: ['audio_described'],
    description: 'Two hundred woven, printed and embroidered pieces follow one motif to London.',
  });
  await editor.createEvent(venue.id, { title: 'The Cast Courts', kind: 'site', priceType: 'free' });
  await editor.createEvent(venue.id, {
    title: 'Museum Lates',
    kind: 'event',
    startDate: getLondonDate(1),
    endDate: getLondonDate(1),
    startTime: '18:30',
    repeat: { weekdays: [5], until: getLondonDate(35) },
  });
  return { venue, event };
}

test('news', async ({ app, page, editor }) => {
  await editor.createNewsItem();
  await app.launch();
  await page.getByText('Continue to map').waitFor();
  await app.captureScreen('news');
});

test('search', async ({ app, page, editor }) => {
  await createMuseum(editor);
  await app.launch();
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await app.captureScreen('search-empty');
  await page.getByRole('searchbox').fill('museum');
  await page.getByRole('button', { name: /more dates/ }).click();
  await app.captureScreen('search-results');
  await page.getByRole('searchbox').fill('zz9 9zz');
  await app.captureScreen('search-not-found');
});

test('venue', async ({ app, page, editor }) => {
  const { venue } = await createMuseum(editor);
  await app.launch({ link: `venues/${venue.id}` });
  await app.captureScreen('venue');
  await page.getByRole('button', { name: /^Today:/ }).click();
  await app.setDevice({ isConnected: false });
  await app.captureScreen('venue-offline');
  await page.mouse.wheel(0, 1000);
  await app.captureScreen('venue-scrolled');
});

test('event', async ({ app, page, editor, server }) => {
  const { event } = await createMuseum(editor);
  await app.launch({ link: `events/${event.id}`, session: await server.signIn() });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await app.captureScreen('event');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await app.captureScreen('event-calendar');
});

test('event with the longest text', async ({ app, editor }) => {
  const venue = await editor.createVenue({ name: LONGEST_TEXT.slice(0, 120), category: 'theatre' });
  const fields = { title: LONGEST_TEXT.slice(0, 150), priceNote: LONGEST_TEXT.slice(0, 200) };
  const event = await editor.createEvent(venue.id, fields);
  await app.launch({ link: `events/${event.id}` });
  await app.captureScreen('event-longest-text');
});

test('detail without data', async ({ app, page, editor, server }) => {
  const link = `venues/${(await editor.createVenue()).id}`;
  await page.route(`${server.url}/offline-listings`, () => undefined);
  await page.route(`${server.url}/venues/*`, () => undefined);
  await app.launch({ link });
  await app.captureScreen('detail-loading');
  await page.route(`${server.url}/venues/*`, (route) => route.fulfill({ status: 503 }));
  await app.launch({ link });
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await app.captureScreen('detail-error');
  await app.setDevice({ isConnected: false });
  await app.launch({ link });
  await app.captureScreen('detail-not-downloaded');
});

test('directions', async ({ app, editor }) => {
  const link = `venues/${(await createMuseum(editor)).venue.id}/directions`;
  await app.launch({ link });
  await app.captureScreen('directions');
  await app.setPosition({ lat: 51.5246, lon: -0.0754 });
  await app.launch({ link });
  await app.captureScreen('directions-far');
  await app.setDevice({ location: { status: 'denied', canAskAgain: false } });
  await app.launch({ link });
  await app.captureScreen('directions-denied');
});

test('about', async ({ app, page }) => {
  await app.launch();
  await page.getByRole('button', { name: 'About and contact' }).click();
  await app.captureScreen('about');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await app.captureScreen('about-invalid');
  await page.getByRole('textbox', { name: 'Message' }).fill('An idea');
  await page.getByRole('button', { name: 'Back' }).click();
  await app.captureScreen('about-discard');
});
