import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { i18n } from '../i18n';

dayjs.extend(utc);
dayjs.extend(timezone);

const DATE_FORMAT = 'YYYY-MM-DD';
/** A no-break space keeps the day on the same line as its month. */
const DAY_MONTH_FORMAT = 'D\u00A0MMM';
export const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

export const LONDON_TIME_ZONE = 'Europe/London';

/** A London wall-clock reading: `date` is `YYYY-MM-DD` and `time` is `HH:MM`. */
export interface LondonDateTime {
  date: string;
  time: string;
}

/** Converts an instant to London's date and time. This is the app's only time zone conversion. */
export function getLondonDateTime(instant: Date | number | string): LondonDateTime {
  // Only the offset is taken from the plugin, whose own fields pass through the device's zone.
  const offsetMinutes = dayjs(instant).tz(LONDON_TIME_ZONE).utcOffset();
  const wallClock = dayjs.utc(instant).add(offsetMinutes, 'minute');
  return { date: wallClock.format(DATE_FORMAT), time: wallClock.format('HH:mm') };
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the number of days from `from` to `to`, negative when `to` is earlier. */
export function getDaysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

/** Returns the weekday as the API numbers it: 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

/** The API's weekday numbers in the order of a British week, Monday first. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

/** Formats an API weekday number as "Monday" (`long`) or "Mon" (`short`). */
export function formatWeekday(weekday: number, length: 'long' | 'short' = 'long'): string {
  return dayjs
    .utc(0)
    .day(weekday)
    .format(length === 'long' ? 'dddd' : 'ddd');
}

export function clampDate(date: string, min: string, max: string): string {
  if (date < min) return min;
  return date > max ? max : date;
}

/** Converts `HH:MM` to minutes after midnight. */
export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

function formatWithYear(date: string, format: string, today?: string): string {
  const isSameYear = today === undefined || date.slice(0, 4) === today.slice(0, 4);
  return dayjs.utc(date).format(isSameYear ? format : `${format} YYYY`);
}

/** Formats as "Sun 10 Jan", with the year when it differs from that of `today`. */
export function formatDay(date: string, today?: string): string {
  return formatWithYear(date, `ddd ${DAY_MONTH_FORMAT}`, today);
}

/** Formats as "10 Jan", with the year when it differs from that of `today`. */
export function formatShortDate(date: string, today?: string): string {
  return formatWithYear(date, DAY_MONTH_FORMAT, today);
}

/** Formats as "Sun 10 Jan 2027". */
export function formatFullDate(date: string): string {
  return dayjs.utc(date).format(`ddd ${DAY_MONTH_FORMAT} YYYY`);
}

/** Formats as "Today", "Tomorrow" or "Tue 12 Jan". */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return i18n.t('common.today');
  return date === addDays(today, 1) ? i18n.t('common.tomorrow') : formatDay(date, today);
}

/**
 * Formats an inclusive range without repeating a shared month or year: "14–16 May 2027". With
 * `today`, a range that ends in the current year has no year.
 */
export function formatDateRange(startDate: string, endDate: string, today?: string): string {
  if (startDate === endDate) return formatFullDate(startDate);
  const start = dayjs.utc(startDate);
  const end = today
    ? formatShortDate(endDate, today)
    : dayjs.utc(endDate).format(`${DAY_MONTH_FORMAT} YYYY`);
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) return `${start.format('D')}–${end}`;
  return `${formatShortDate(startDate, endDate)} – ${end}`;
}

/** Formats as "4 min", "2 h" or "1 h 40 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return i18n.t('catalog.units.minutes', { minutes });
  if (minutes === 0) return i18n.t('catalog.units.hours', { hours });
  return i18n.t('catalog.units.hoursAndMinutes', { hours, minutes });
}

/** Formats an elapsed time as "just now", "12 min ago", "3 hours ago" or "2 days ago". */
export function formatAge(elapsedMs: number): string {
  const minutes = Math.floor(elapsedMs / MINUTE_MS);
  if (minutes < 1) return i18n.t('common.age.justNow');
  if (minutes < MINUTES_PER_HOUR) return i18n.t('common.age.minutes', { count: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('common.age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  return i18n.t('common.age.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}
