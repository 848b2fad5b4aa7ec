import type { Event, Venue, VenueDetail } from '../types';

import type { EventFields, OfflineCopy } from './offlineCopy';

/** Returns `venue` with its hours on `date`. */
export function attachHours(copy: OfflineCopy, venue: Venue, date: string): Venue {
  return { ...venue, hours: copy.getDay(date)?.hoursByVenueId.get(venue.id) };
}

/** Returns a venue with its hours on `today`. */
export function getOfflineVenue(copy: OfflineCopy, id: string, today: string): Venue | undefined {
  const venue = copy.venues.find((candidate) => candidate.id === id);
  return venue && attachHours(copy, venue, today);
}

export function getOfflineEvent(copy: OfflineCopy, id: string, today: string): Event | undefined {
  const event = copy.events.find((candidate) => candidate.id === id);
  const venue = event && getOfflineVenue(copy, event.venueId, today);
  return event && venue && { ...event, venue };
}

/** The server's order: sites first, then by start and title. */
function compareEvents(a: EventFields, b: EventFields): number {
  return (
    Number(b.kind === 'site') - Number(a.kind === 'site') ||
    a.startDate.localeCompare(b.startDate) ||
    (a.startTime ?? '').localeCompare(b.startTime ?? '') ||
    a.title.localeCompare(b.title)
  );
}

/**
 * Returns a venue whose `upcomingEvents` stop at the copy's last day, or undefined when the copy
 * lacks the venue, `today` or `searchDate`.
 */
export function getOfflineVenueDetail(
  copy: OfflineCopy,
  id: string,
  today: string,
  searchDate: string,
): VenueDetail | undefined {
  const venue = getOfflineVenue(copy, id, today);
  const currentDay = copy.getDay(today);
  const searchDay = copy.getDay(searchDate);
  if (!venue || !currentDay || !searchDay) return undefined;

  const toSortedEvents = (events: EventFields[] = []): Event[] =>
    events.map((event) => ({ ...event, venue })).sort(compareEvents);
  const upcomingEvents = copy.events.filter(
    ({ venueId, kind, startDate }) => venueId === id && kind !== 'site' && startDate > today,
  );
  return {
    ...venue,
    currentEvents: toSortedEvents(currentDay.eventsByVenueId.get(id)),
    upcomingEvents: toSortedEvents(upcomingEvents),
    searchDateEvents: toSortedEvents(searchDay.eventsByVenueId.get(id)),
    searchDateHours: searchDay.hoursByVenueId.get(id),
  };
}
