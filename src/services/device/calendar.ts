import dayjs from 'dayjs';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY_MS, LONDON_TIME_ZONE } from '../../utils/dates';
import type { CalendarEntry, CalendarService } from '../types';

interface EventTimes {
  allDay: boolean;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
}

function getEventTimes(entry: CalendarEntry): EventTimes {
  if (!entry.isAllDay) {
    return {
      allDay: false,
      startDate: new Date(entry.startsAt),
      endDate: new Date(entry.endsAt),
      timeZone: LONDON_TIME_ZONE,
    };
  }
  // Android stores an all-day event as UTC midnights with an exclusive end.
  if (Platform.OS === 'android') {
    return {
      allDay: true,
      startDate: new Date(entry.firstDate),
      endDate: new Date(Date.parse(entry.lastDate) + DAY_MS),
      timeZone: 'UTC',
    };
  }
  // EventKit takes dates in the device's time zone and includes the day of the end date.
  return {
    allDay: true,
    startDate: dayjs(entry.firstDate).toDate(),
    endDate: dayjs(entry.lastDate).endOf('day').toDate(),
  };
}

/** Android has no default calendar, so this prefers the primary one that the user displays. */
function selectCalendar(writableCalendars: Calendar.ExpoCalendar[]) {
  if (Platform.OS === 'ios') {
    return writableCalendars.length > 0 ? Calendar.getDefaultCalendarSync() : undefined;
  }
  const visibleCalendars = writableCalendars.filter(({ isVisible }) => isVisible);
  return visibleCalendars.find(({ isPrimary }) => isPrimary) ?? visibleCalendars[0];
}

export const calendar: CalendarService = {
  async addEntry(entry) {
    const permission = await Calendar.requestCalendarPermissions();
    if (!permission.granted) {
      return 'denied';
    }
    // Without an entity type, iOS also demands the reminders permission.
    const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
    const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
    const targetCalendar = selectCalendar(writableCalendars);
    if (!targetCalendar) {
      return 'unavailable';
    }

    const times = getEventTimes(entry);
    const events = await Calendar.listEvents(writableCalendars, times.startDate, times.endDate);
    const isDuplicate = events.some(
      (event) => event.title === entry.title && dayjs(event.startDate).isSame(times.startDate),
    );
    if (isDuplicate) {
      return 'duplicate';
    }
    const { title, location, notes } = entry;
    await targetCalendar.createEvent({ title, location, notes, ...times });
    return 'added';
  },
};
