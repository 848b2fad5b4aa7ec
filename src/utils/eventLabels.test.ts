import { buildEvent, buildVenue } from '../../test/factories';

import { getLondonDateTime } from './dates';
import { formatEventSchedule, getEventStatusLabel, getPriceLabel } from './eventLabels';

const exhibition = buildEvent({ startDate: '2027-05-01', endDate: '2027-06-20' });
const oneDay = { startDate: '2027-06-12', endDate: '2027-06-12' };

function getStatusAt(instant: string, event = exhibition) {
  return getEventStatusLabel(event, getLondonDateTime(instant))?.label;
}

describe('getEventStatusLabel', () => {
  it.each([
    ['2027-06-12T12:00Z', undefined],
    ['2027-06-13T12:00Z', 'Last 7 days'],
    ['2027-06-19T23:30Z', 'Ends today'],
    ['2027-06-20T22:59Z', 'Ends today'],
    ['2027-06-20T23:00Z', 'Finished'],
  ])('labels a run that ends on 20 June at %s as %s', (instant, expected) => {
    expect(getStatusAt(instant)).toBe(expected);
  });

  it('does not call a one-day event a last chance', () => {
    expect(getStatusAt('2027-06-12T09:00Z', buildEvent(oneDay))).toBeUndefined();
  });

  it('finishes an event at its end time', () => {
    const talk = buildEvent({ ...oneDay, startTime: '14:00', endTime: '15:00' });
    expect(getStatusAt('2027-06-12T14:00Z', talk)).toBe('Finished');
  });

  it('keeps an event that runs past midnight until the next morning', () => {
    const clubNight = buildEvent({ ...oneDay, startTime: '22:00', endTime: '03:00' });
    expect(getStatusAt('2027-06-13T01:59Z', clubNight)).toBeUndefined();
    expect(getStatusAt('2027-06-13T02:00Z', clubNight)).toBe('Finished');
  });

  it('ignores the dates of a site', () => {
    expect(getStatusAt('2030-01-01T12:00Z', buildEvent({ kind: 'site' }))).toBeUndefined();
  });

  it('puts a cancellation before the dates', () => {
    const event = { ...exhibition, status: 'cancelled' as const };
    expect(getStatusAt('2027-06-20T12:00Z', event)).toBe('Cancelled');
  });

  it('tags an event at an archived venue', () => {
    const event = { ...exhibition, venue: buildVenue({ archived: true }) };
    expect(getStatusAt('2027-06-01T12:00Z', event)).toBe('No longer listed');
  });
});

it.each([
  [{ kind: 'site' as const }, 'Always on'],
  [{ ...oneDay, startTime: '19:30' }, 'Today, 19:30'],
  [{ endDate: '2027-06-20' }, 'Until 20\u00A0Jun'],
  [{ endDate: '2027-06-20', startTime: '10:00' }, 'Until 20\u00A0Jun'],
  [{ endDate: '2027-06-20', startTime: '18:00' }, '18:00 · Until 20\u00A0Jun'],
  [
    { endDate: '2027-06-20', startTime: '14:30', kind: 'event' as const },
    '14:30 · Until 20\u00A0Jun',
  ],
  [{ endDate: '2028-02-01' }, 'Until 1\u00A0Feb 2028'],
  [{ startDate: '2027-07-01', endDate: '2027-08-30' }, '1\u00A0Jul – 30\u00A0Aug'],
  [{ startDate: '2027-07-01', endDate: '2027-07-05' }, '1–5\u00A0Jul'],
  [{ endDate: '2027-03-14' }, 'Ended 14\u00A0Mar'],
])('formats the schedule %j as "%s"', (fields, expected) => {
  expect(formatEventSchedule(buildEvent(fields), '2027-06-12')).toBe(expected);
});

it.each([
  ['free', 'Donations welcome', 'Free'],
  ['paid', 'From £14', 'From £14'],
  ['paid', 'Adults £22, under 12s free', 'Paid'],
  ['unknown', undefined, undefined],
] as const)('tags a %s event with the note "%s" as %s', (priceType, priceNote, expected) => {
  expect(getPriceLabel({ priceType, priceNote })?.label).toBe(expected);
});
