import fc from 'fast-check';

import {
  addDays,
  formatAge,
  formatDateRange,
  formatDay,
  formatDuration,
  formatRelativeDay,
  getDaysBetween,
  getLondonDateTime,
} from './dates';

describe('getLondonDateTime', () => {
  it.each([
    ['2027-03-15T00:30Z', '2027-03-15', '00:30'],
    ['2027-03-28T00:59Z', '2027-03-28', '00:59'],
    ['2027-03-28T01:00Z', '2027-03-28', '02:00'],
    ['2027-06-19T23:30Z', '2027-06-20', '00:30'],
    ['2027-06-20T22:59Z', '2027-06-20', '23:59'],
    ['2027-06-20T23:00Z', '2027-06-21', '00:00'],
    ['2027-10-31T00:30Z', '2027-10-31', '01:30'],
    ['2027-10-31T01:30Z', '2027-10-31', '01:30'],
  ])('reads %s as %s %s', (instant, date, time) => {
    expect(getLondonDateTime(new Date(instant))).toEqual({ date, time });
  });

  it('agrees with Intl at any instant', () => {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone: 'Europe/London',
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2040, 0) });
    fc.assert(
      fc.property(instants, (instant) => {
        const { date, time } = getLondonDateTime(instant);
        expect(`${date} ${time}`).toBe(format.format(instant));
      }),
      { seed: 1 },
    );
  });
});

it('counts a leap day when adding a year of days', () => {
  expect(addDays('2027-03-15', 365)).toBe('2028-03-14');
});

it('measures the days that were added, across clock changes', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1000, max: 1000 }), (dayCount) => {
      expect(getDaysBetween('2027-03-27', addDays('2027-03-27', dayCount))).toBe(dayCount);
    }),
    { seed: 2 },
  );
});

it('shows the year of a day only outside the current year', () => {
  expect(formatDay('2027-03-15', '2027-01-10')).toBe('Mon 15\u00A0Mar');
  expect(formatDay('2028-01-03', '2027-01-10')).toBe('Mon 3\u00A0Jan 2028');
});

it.each([
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-12', 'Tue 12\u00A0Jan'],
])('names %s "%s" on 10 January', (date, expected) => {
  expect(formatRelativeDay(date, '2027-01-10')).toBe(expected);
});

it.each([
  ['2027-05-14', '2027-05-14', 'Fri 14\u00A0May 2027'],
  ['2027-05-14', '2027-05-16', '14–16\u00A0May 2027'],
  ['2027-05-14', '2027-06-02', '14\u00A0May – 2\u00A0Jun 2027'],
  ['2026-10-03', '2027-01-17', '3\u00A0Oct 2026 – 17\u00A0Jan 2027'],
])('formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([
  [4, '4\u00A0min'],
  [120, '2\u00A0h'],
  [100, '1\u00A0h 40\u00A0min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [12, '12 min ago'],
  [60, '1 hour ago'],
  [3000, '2 days ago'],
])('formats an age of %d minutes as "%s"', (minutes, expected) => {
  expect(formatAge(minutes * 60_000)).toBe(expected);
});
