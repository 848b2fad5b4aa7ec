import { buildEvent } from '../../../../test/factories';

import {
  createEventSchema,
  listOccurrenceDates,
  toEventInput,
  toEventValues,
  type EventValues,
} from './eventValues';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function listInvalidFields(changes: Partial<EventValues>) {
  const values = {
    ...toEventValues(buildEvent({ startDate: '2027-03-26', endDate: '2027-03-26' })),
    ...changes,
  };
  const { error } = createEventSchema().validate(values, { abortEarly: false });
  return error?.details.map(({ path }) => path.join('.')) ?? [];
}

test.each<[string, Partial<EventValues>]>([
  ['venue', { venue: null }],
  ['title', { title: '  ' }],
  ['startDate', { startDate: '' }],
  ['endDate', { endDate: '2027-03-25' }],
  ['bookingUrl', { bookingUrl: 'http://example.com' }],
  ['repeat.until', { repeat: { isOn: true, weekdays: [1], until: '2027-03-28' } }],
  ['repeat.until', { repeat: { isOn: true, weekdays: EVERY_DAY, until: '2028-03-26' } }],
])('refuses %s in %j', (field, changes) => {
  expect(listInvalidFields(changes)).toEqual([field]);
});

test.each<[string, Partial<EventValues>]>([
  ['a site without dates', { kind: 'site', startDate: '' }],
  ['an end after midnight', { startTime: '22:00', endTime: '03:00' }],
  ['a link with an accent', { bookingUrl: 'https://example.com/fauré?seat=a|b' }],
  ['366 dates', { repeat: { isOn: true, weekdays: EVERY_DAY, until: '2028-03-25' } }],
])('accepts %s', (_name, changes) => {
  expect(listInvalidFields(changes)).toEqual([]);
});

test('lists weekly dates across a clock change', () => {
  expect(listOccurrenceDates('2027-03-26', { weekdays: [5], until: '2027-04-02' })).toEqual([
    '2027-03-26',
    '2027-04-02',
  ]);
});

test('moves the end of a one-day event with its start', () => {
  const values = toEventValues(buildEvent({ startDate: '2027-03-26', endDate: '2027-03-26' }));

  expect(toEventInput({ ...values, startDate: '2027-04-02' }).endDate).toBe('2027-04-02');
});
