import type { Event } from '../api/types';
import { i18n } from '../i18n';
import type { ToneName } from '../styles/theme';

import {
  addDays,
  formatDateRange,
  formatRelativeDay,
  formatShortDate,
  getDaysBetween,
  type LondonDateTime,
} from './dates';
import { joinDetails } from './text';

const EVENING_START_TIME = '17:00';
const LAST_DAYS_COUNT = 7;
const MAX_PRICE_TAG_LENGTH = 16;

interface EventLabel {
  label: string;
  tone: ToneName;
}

type Schedule = Pick<Event, 'kind' | 'startDate' | 'endDate' | 'startTime' | 'endTime'>;

/** Reports whether `date` is within the event's dates. A site is on every date. */
export function isOnDate({ kind, startDate, endDate }: Schedule, date: string): boolean {
  return kind === 'site' || (startDate <= date && date <= endDate);
}

/** Reports whether the last day's `endTime` has passed or, without one, the last day itself. */
function isFinished(event: Schedule, now: LondonDateTime): boolean {
  const { kind, endDate, startTime, endTime } = event;
  if (kind === 'site') return false;
  if (!endTime || endTime === startTime) return now.date > endDate;
  const closingDate = startTime && endTime < startTime ? addDays(endDate, 1) : endDate;
  return now.date > closingDate || (now.date === closingDate && now.time >= endTime);
}

/** Returns the one status that matters most, or undefined for an event that needs none. */
export function getEventStatusLabel(event: Event, now: LondonDateTime): EventLabel | undefined {
  if (event.status === 'cancelled') return { label: i18n.t('catalog.cancelled'), tone: 'error' };
  if (event.venue.archived) return { label: i18n.t('catalog.noLongerListed'), tone: 'error' };
  if (isFinished(event, now)) return { label: i18n.t('catalog.finished'), tone: 'neutral' };

  const isRun = event.kind !== 'site' && event.startDate < event.endDate;
  if (!isRun || !isOnDate(event, now.date)) return undefined;
  const remainingDays = getDaysBetween(now.date, event.endDate);
  if (remainingDays === 0) return { label: i18n.t('catalog.endsToday'), tone: 'warning' };
  if (remainingDays > LAST_DAYS_COUNT) return undefined;
  return { label: i18n.t('catalog.lastDays'), tone: 'warning' };
}

/** Returns "Free", a price note short enough for a tag, "Paid", or undefined when unknown. */
export function getPriceLabel({
  priceType,
  priceNote,
}: Pick<Event, 'priceType' | 'priceNote'>): EventLabel | undefined {
  if (priceType === 'free') return { label: i18n.t('catalog.free'), tone: 'success' };
  if (priceNote && priceNote.length <= MAX_PRICE_TAG_LENGTH) {
    return { label: priceNote, tone: 'primary' };
  }
  return priceType === 'paid' ? { label: i18n.t('catalog.paid'), tone: 'primary' } : undefined;
}

/** Formats one occurrence as "Today, 19:30" or "Fri 12 Feb". */
export function formatOccurrence(
  { startDate, startTime }: Pick<Event, 'startDate' | 'startTime'>,
  today: string,
): string {
  const day = formatRelativeDay(startDate, today);
  return startTime ? `${day}, ${startTime}` : day;
}

/** Formats the dates for a list row: "Always on", "Today, 19:30", "Until 17 Jan" or a range. */
export function formatEventSchedule(event: Schedule, today: string): string {
  const { kind, startDate, endDate, startTime } = event;
  if (kind === 'site') return i18n.t('catalog.alwaysOn');
  if (startDate === endDate) return formatOccurrence(event, today);
  const date = formatShortDate(endDate, today);
  if (endDate < today) return i18n.t('catalog.ended', { date });
  // A daytime exhibition's `startTime` is only its opening time.
  const isTimeShown = startTime && (kind === 'event' || startTime >= EVENING_START_TIME);
  return joinDetails([
    isTimeShown && startTime,
    startDate > today
      ? formatDateRange(startDate, endDate, today)
      : i18n.t('catalog.until', { date }),
  ]);
}

/** Formats the dates in full, for a detail screen or a shared message. */
export function formatEventDates({ kind, startDate, endDate }: Schedule): string {
  return kind === 'site' ? i18n.t('catalog.alwaysOn') : formatDateRange(startDate, endDate);
}

/** Formats the times as "10:00–17:45", "From 19:30" or "Until 17:00". */
export function formatEventTimes({ startTime, endTime }: Schedule): string | undefined {
  if (startTime && endTime) return `${startTime}–${endTime}`;
  if (startTime) return i18n.t('catalog.from', { start: startTime });
  return endTime && i18n.t('catalog.until', { date: endTime });
}
