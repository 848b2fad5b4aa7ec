import type { Event } from '../../api/types';
import type { CalendarEntry } from '../../services/types';
import { getLastSearchDate } from '../../stores/searchState';
import { formatAddress } from '../../utils/address';
import { clampDate, DAY_MS, getDaysBetween } from '../../utils/dates';

/** Reports whether the member picks a day: for a site, or a run of several days with daily hours. */
export function needsVisitDate({ kind, startDate, endDate, startTime }: Event): boolean {
  return kind === 'site' || (startTime !== undefined && startDate < endDate);
}

/** Returns the first and last days that the member can pick. */
export function getVisitRange({ kind, startDate, endDate }: Event, today: string) {
  const lastSearchDate = getLastSearchDate(today);
  if (kind === 'site') return { firstDate: today, lastDate: lastSearchDate };
  return {
    firstDate: clampDate(today, startDate, endDate),
    lastDate: clampDate(lastSearchDate, startDate, endDate),
  };
}

/** Returns the server's instants for `date`. Each day is 24 hours on from its span's first day. */
function getInstants({ timeSpans }: Event, date: string) {
  const span = timeSpans.filter((candidate) => candidate.date <= date).at(-1) ?? timeSpans[0];
  if (!span) return undefined;
  const offsetMs = getDaysBetween(span.date, date) * DAY_MS;
  const shiftInstant = (instant: string) => new Date(Date.parse(instant) + offsetMs).toISOString();
  return { startsAt: shiftInstant(span.startsAt), endsAt: shiftInstant(span.endsAt) };
}

/** Builds the entry for a visit on `visitDate` or, without one, for all of the event's dates. */
export function buildCalendarEntry(event: Event, visitDate?: string): CalendarEntry {
  const text = {
    title: event.title,
    location: [event.venue.name, formatAddress(event.venue)].filter(Boolean).join(', '),
    notes: [event.description, event.bookingUrl].filter(Boolean).join('\n\n'),
  };
  const firstDate = visitDate ?? event.startDate;
  const lastDate = visitDate ?? event.endDate;
  const instants = firstDate === lastDate ? getInstants(event, firstDate) : undefined;
  return instants
    ? { ...text, isAllDay: false, ...instants }
    : { ...text, isAllDay: true, firstDate, lastDate };
}
