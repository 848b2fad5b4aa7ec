import fc from 'fast-check';

import type { DayHours } from '../api/types';

import {
  getHoursStatus,
  getMissedClosingTime,
  isOpenAtOrAfter,
  listHoursExceptions,
  listWeeklyHours,
} from './openingHours';

const MONDAY = '2027-05-24';
const DAYTIME = { opens: '10:00', closes: '17:45' };

function buildHours(overrides: Partial<DayHours> = {}): DayHours {
  return { date: MONDAY, periods: [DAYTIME], ...overrides };
}

function getLabelAt(time: string, hours?: DayHours) {
  return getHoursStatus(hours, { date: MONDAY, time })?.label;
}

describe('getHoursStatus', () => {
  it.each([
    ['09:59', 'Opens at 10:00'],
    ['10:00', 'Open until 17:45'],
    ['17:05', 'Closes in 40 min'],
    ['17:45', 'Closed now'],
  ])('at %s says "%s"', (time, expected) => {
    expect(getLabelAt(time, buildHours())).toBe(expected);
  });

  it('says nothing when the hours are unknown', () => {
    expect(getLabelAt('12:00')).toBeUndefined();
  });

  it('says nothing about hours cached on an earlier day', () => {
    expect(getLabelAt('12:00', buildHours({ date: '2027-05-23' }))).toBeUndefined();
  });

  it('names a weekly closed day', () => {
    expect(getLabelAt('12:00', buildHours({ periods: [] }))).toBe('Closed on Mondays');
  });

  it('names the date of a one-off closure', () => {
    const hours = buildHours({ date: '2027-12-25', periods: [], isException: true });
    expect(getLabelAt('12:00', hours)).toBe('Closed on 25\u00A0Dec');
  });

  it('gives the whole day’s hours for a later date', () => {
    expect(getLabelAt('20:00', buildHours({ date: '2027-05-31' }))).toBe('Open 10:00–17:45');
  });

  it('counts down across midnight', () => {
    const hours = buildHours({ periods: [{ opens: '19:00', closes: '00:20' }] });
    expect(getLabelAt('23:50', hours)).toBe('Closes in 30 min');
  });

  it('is open in the early hours of a closed day when the previous night runs on', () => {
    const hours = buildHours({ periods: [], overnightUntil: '03:00' });
    expect(getLabelAt('01:00', hours)).toBe('Open until 03:00');
  });

  it('joins periods that touch', () => {
    const hours = buildHours({ periods: [DAYTIME, { opens: '17:45', closes: '22:00' }] });
    expect(getLabelAt('17:30', hours)).toBe('Open until 22:00');
  });

  it('never counts down at a venue that is open all day', () => {
    const hours = buildHours({ periods: [{ opens: '00:00', closes: '00:00' }] });
    expect(getLabelAt('23:50', hours)).toBe('Open 24 hours');
  });

  it('says that a venue is open exactly during its period', () => {
    const times = fc.stringMatching(/^(0[1-9]|1[0-9]|2[0-3]):[0-5][0-9]$/);
    fc.assert(
      fc.property(times, times, times, (opens, closes, time) => {
        const isOpen = opens <= time && (closes <= opens || time < closes);
        const label = getLabelAt(time, buildHours({ periods: [{ opens, closes }] }));
        expect(/^(Open until|Closes in)/.test(label ?? '')).toBe(isOpen);
      }),
      { seed: 5, numRuns: 300 },
    );
  });
});

describe('getMissedClosingTime', () => {
  it.each([
    ['17:30', 14, undefined],
    ['17:30', 15, '17:45'],
    ['09:00', 10, undefined],
    ['18:00', 10, undefined],
  ])('leaving at %s for %d min gives %s', (time, walkMinutes, expected) => {
    expect(getMissedClosingTime(buildHours(), { date: MONDAY, time }, walkMinutes)).toBe(expected);
  });

  it('ignores a break that ends before the arrival', () => {
    const hours = buildHours({ periods: [DAYTIME, { opens: '18:00', closes: '22:00' }] });
    expect(getMissedClosingTime(hours, { date: MONDAY, time: '17:30' }, 40)).toBeUndefined();
  });
});

it.each([
  ['08:00', true],
  ['17:44', true],
  ['17:45', false],
])('is open at %s or later: %s', (time, expected) => {
  expect(isOpenAtOrAfter(buildHours(), time)).toBe(expected);
});

describe('timetable', () => {
  const buildWeek = (weekdays: number[]) => ({
    weekly: weekdays.map((weekday) => ({ weekday, ...DAYTIME })),
    exceptions: [],
  });

  it('puts a uniform week on one line', () => {
    expect(listWeeklyHours(buildWeek([0, 1, 2, 3, 4, 5, 6]))).toEqual([
      { days: 'Daily', times: '10:00–17:45' },
    ]);
  });

  it('groups consecutive days from Monday', () => {
    expect(listWeeklyHours(buildWeek([0, 2, 3, 4, 5, 6]))).toEqual([
      { days: 'Monday', times: 'Closed' },
      { days: 'Tue–Sun', times: '10:00–17:45' },
    ]);
  });

  it('lists only the exceptions still to come, in date order', () => {
    const exceptions = [
      { date: '2027-12-25' },
      { date: '2027-01-01' },
      { date: '2027-05-31', ...DAYTIME },
    ];
    expect(listHoursExceptions({ weekly: [], exceptions }, MONDAY)).toEqual([
      { days: '31\u00A0May', times: '10:00–17:45' },
      { days: '25\u00A0Dec', times: 'Closed' },
    ]);
  });
});
