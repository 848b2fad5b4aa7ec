import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getLondonDate } from '../support/dates';
import type { Editor } from '../support/editor';
import { buildText } from '../support/longestText';
import { PROJECT_DIRECTORY } from '../support/paths';
import { requireData } from '../support/server';

const PHOTO_PATH = path.join(PROJECT_DIRECTORY, 'assets/icon.png');

/** Creates a venue with every optional field, an exhibition, a site and a series. */
export async function createMuseum(editor: Editor) {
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

/** Creates a venue with a photo and an event that ends soon, with each text at its limit. */
export async function createLongestListing(editor: Editor) {
  const bytes = await readFile(PHOTO_PATH);
  const { id } = await requireData(
    editor.api.POST('/editor/photos', {
      body: '',
      bodySerializer: () => bytes,
      headers: { 'Content-Type': 'application/octet-stream' },
    }),
  );
  const venue = await editor.createVenue({
    name: buildText(120),
    category: 'theatre',
    address: buildText(300),
    description: buildText(5000),
    openingNotes: buildText(1000),
    stepFreeEntry: 'yes',
    photo: { id, credit: buildText(200), altText: buildText(300) },
  });
  const event = await editor.createEvent(venue.id, {
    title: buildText(150),
    endDate: getLondonDate(3),
    priceType: 'paid',
    priceNote: buildText(200),
    bookingUrl: 'https://tickets.example.com/',
    description: buildText(5000),
  });
  return { venue, event };
}
