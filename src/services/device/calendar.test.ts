import dayjs from 'dayjs';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { setUpTimeZone } from '../../../test/timeZone';
import type { CalendarEntry } from '../types';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const DETAILS = { title: 'River Festival', location: 'Belvedere Road', notes: '' };
const FESTIVAL: CalendarEntry = {
  ...DETAILS,
  isAllDay: true,
  firstDate: '2027-05-14',
  lastDate: '2027-05-16',
};
const CLUB_NIGHT: CalendarEntry = {
  ...DETAILS,
  isAllDay: false,
  startsAt: '2027-06-12T21:00:00Z',
  endsAt: '2027-06-13T02:00:00Z',
};

const HOLIDAYS = { allowsModifications: false, isVisible: true, isPrimary: true };

/** Gives the device a read-only, a secondary and a primary calendar. Returns the last's events. */
function setUpCalendars({ granted = true, hasWritableCalendar = true } = {}) {
  const events: Calendar.ExpoCalendarEvent[] = [];
  const secondary = { allowsModifications: true, isVisible: true, createEvent: jest.fn() };
  const primary = {
    ...secondary,
    isPrimary: true,
    createEvent: async (event: Calendar.ExpoCalendarEvent) => events.push(event),
  };
  const calendars = hasWritableCalendar ? [HOLIDAYS, secondary, primary] : [HOLIDAYS];
  jest.mocked(Calendar.requestCalendarPermissions).mockResolvedValue({ granted } as never);
  jest.mocked(Calendar.getCalendars).mockResolvedValue(calendars as never);
  jest.mocked(Calendar.getDefaultCalendarSync).mockReturnValue(primary as never);
  jest.mocked(Calendar.listEvents).mockImplementation(async () => events);
  return events;
}

describe.each([
  ['Europe/London', -60],
  ['America/New_York', 240],
  ['Asia/Tokyo', -540],
])('on a phone in %s', (timeZone, offsetMinutes) => {
  setUpTimeZone(timeZone);

  test('an all-day entry covers exactly its first to last dates', async () => {
    const events = setUpCalendars();

    await calendar.addEntry(FESTIVAL);

    const iosTimes = {
      startDate: dayjs('2027-05-14T00:00:00Z').add(offsetMinutes, 'minute').toDate(),
      endDate: dayjs('2027-05-16T23:59:59.999Z').add(offsetMinutes, 'minute').toDate(),
    };
    const androidTimes = {
      startDate: new Date('2027-05-14T00:00:00Z'),
      endDate: new Date('2027-05-17T00:00:00Z'),
      timeZone: 'UTC',
    };
    expect(events).toEqual([
      { ...DETAILS, allDay: true, ...(Platform.OS === 'ios' ? iosTimes : androidTimes) },
    ]);
  });

  test('a timed entry keeps its instants past midnight', async () => {
    const events = setUpCalendars();

    await calendar.addEntry(CLUB_NIGHT);

    expect(events).toMatchObject([
      { startDate: new Date('2027-06-12T21:00:00Z'), endDate: new Date('2027-06-13T02:00:00Z') },
    ]);
  });
});

test.each([FESTIVAL, CLUB_NIGHT])(
  'does not add an entry twice (all day: $isAllDay)',
  async (entry) => {
    const events = setUpCalendars();

    const results = [await calendar.addEntry(entry), await calendar.addEntry(entry)];

    expect(results).toEqual(['added', 'duplicate']);
    expect(events).toHaveLength(1);
  },
);

test('adds nothing when the permission is denied', async () => {
  const events = setUpCalendars({ granted: false });

  expect(await calendar.addEntry(FESTIVAL)).toBe('denied');
  expect(events).toEqual([]);
});

test('reports a device with no writable calendar', async () => {
  setUpCalendars({ hasWritableCalendar: false });

  expect(await calendar.addEntry(FESTIVAL)).toBe('unavailable');
});
