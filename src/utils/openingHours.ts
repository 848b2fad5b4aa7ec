import type { DayHours, OpeningHours, OpeningPeriod } from '../api/types';
import { i18n } from '../i18n';

import {
  formatShortDate,
  formatWeekday,
  getMinuteOfDay,
  getWeekday,
  MINUTES_PER_DAY,
  WEEKDAYS,
  type LondonDateTime,
} from './dates';

const CLOSING_SOON_MINUTES = 60;

export interface HoursStatus {
  label: string;
  tone: 'success' | 'warning' | 'error' | 'neutral';
}

/** An opening in minutes after the day's midnight. `end` exceeds one day when it closes the next. */
interface Interval extends OpeningPeriod {
  start: number;
  end: number;
}

/** Lists a day's openings in order, joining those that touch or overlap. */
function listIntervals({ periods, overnightUntil }: DayHours): Interval[] {
  const overnight = overnightUntil ? [{ opens: '00:00', closes: overnightUntil }] : [];
  const intervals: Interval[] = [];
  for (const { opens, closes } of [...overnight, ...periods]) {
    const start = getMinuteOfDay(opens);
    const end = getMinuteOfDay(closes) + (closes <= opens ? MINUTES_PER_DAY : 0);
    const previous = intervals.at(-1);
    if (!previous || start > previous.end) intervals.push({ opens, closes, start, end });
    else if (end > previous.end) Object.assign(previous, { closes, end });
  }
  return intervals;
}

/** Reports whether the venue is open at `time` or later on the day of `hours`. */
export function isOpenAtOrAfter(hours: DayHours, time: string): boolean {
  return listIntervals(hours).some(({ end }) => getMinuteOfDay(time) < end);
}

function isAllDay({ opens, closes }: OpeningPeriod): boolean {
  return opens === '00:00' && closes === '00:00';
}

/** Formats as "10:00–13:00, 14:00–17:00", or "Closed" when there are no periods. */
export function formatPeriods(periods: OpeningPeriod[]): string {
  if (periods.length === 0) return i18n.t('hours.closed');
  if (periods.some(isAllDay)) return i18n.t('hours.openAllDay');
  return periods.map(({ opens, closes }) => `${opens}–${closes}`).join(', ');
}

function getClosedDayLabel({ date, isException }: DayHours, today: string): string {
  if (!isException) {
    return i18n.t('hours.closedOnWeekday', { weekday: formatWeekday(getWeekday(date)) });
  }
  if (date === today) return i18n.t('hours.closedToday');
  return i18n.t('hours.closedOnDate', { date: formatShortDate(date) });
}

function getIntervalStatus(interval: Interval, minute: number): HoursStatus {
  if (minute < interval.start) {
    return { label: i18n.t('hours.opensAt', { time: interval.opens }), tone: 'neutral' };
  }
  const remainingMinutes = interval.end - minute;
  if (remainingMinutes <= CLOSING_SOON_MINUTES) {
    return { label: i18n.t('hours.closesIn', { count: remainingMinutes }), tone: 'warning' };
  }
  return { label: i18n.t('hours.openUntil', { time: interval.closes }), tone: 'success' };
}

/** Describes `hours` at `now`. Hours that are unknown, or cached from a past date, give undefined. */
export function getHoursStatus(
  hours: DayHours | undefined,
  now: LondonDateTime,
): HoursStatus | undefined {
  if (!hours || hours.date < now.date) return undefined;
  if (hours.periods.some(isAllDay)) return { label: i18n.t('hours.openAllDay'), tone: 'success' };

  const isToday = hours.date === now.date;
  const minute = getMinuteOfDay(now.time);
  const interval = isToday ? listIntervals(hours).find(({ end }) => minute < end) : undefined;
  if (interval) return getIntervalStatus(interval, minute);

  if (hours.periods.length === 0) {
    return { label: getClosedDayLabel(hours, now.date), tone: 'error' };
  }
  if (isToday) return { label: i18n.t('hours.closedNow'), tone: 'error' };
  const periods = formatPeriods(hours.periods);
  return { label: i18n.t('hours.openPeriods', { periods }), tone: 'success' };
}

/** Returns today's last closing time if it falls between `now` and an arrival after `walkMinutes`. */
export function getMissedClosingTime(
  hours: DayHours | undefined,
  now: LondonDateTime,
  walkMinutes: number,
): string | undefined {
  if (hours?.date !== now.date || hours.periods.some(isAllDay)) return undefined;
  const departure = getMinuteOfDay(now.time);
  const arrival = departure + walkMinutes;
  const intervals = listIntervals(hours);
  if (intervals.some(({ start, end }) => start <= arrival && arrival < end)) return undefined;
  return intervals.filter(({ end }) => departure < end && end <= arrival).at(-1)?.closes;
}

/** One line of a timetable, such as "Mon–Thu" and "10:00–17:45". */
export interface TimetableLine {
  days: string;
  times: string;
}

/** Lists the week from Monday, with consecutive days of equal hours on one line. */
export function listWeeklyHours({ weekly }: OpeningHours): TimetableLine[] {
  const groups: { first: number; last: number; times: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const periods = weekly.filter((period) => period.weekday === weekday);
    const times = formatPeriods(periods.sort((a, b) => a.opens.localeCompare(b.opens)));
    const previous = groups.at(-1);
    if (previous?.times === times) previous.last = weekday;
    else groups.push({ first: weekday, last: weekday, times });
  }
  return groups.map(({ first, last, times }) => {
    if (groups.length === 1) return { days: i18n.t('hours.daily'), times };
    if (first === last) return { days: formatWeekday(first), times };
    return { days: `${formatWeekday(first, 'short')}–${formatWeekday(last, 'short')}`, times };
  });
}

/** Lists the dated exceptions from `today` onward, one line a date. */
export function listHoursExceptions({ exceptions }: OpeningHours, today: string): TimetableLine[] {
  const dates = [...new Set(exceptions.map(({ date }) => date))].filter((date) => date >= today);
  return dates.sort().map((date) => {
    const periods = exceptions.flatMap(({ date: exceptionDate, opens, closes }) =>
      exceptionDate === date && opens && closes ? [{ opens, closes }] : [],
    );
    return { days: formatShortDate(date, today), times: formatPeriods(periods) };
  });
}
