import type { DayHours, Schemas, Venue } from '../types';

export type EventFields = Schemas['EventFields'];

/** What the server decided for one date, by venue id. */
export interface OfflineDay {
  eventsByVenueId: Map<string, EventFields[]>;
  hoursByVenueId: Map<string, DayHours>;
}

/** The listings for today and the next 7 days, indexed for look-ups. */
export interface OfflineCopy {
  venuesById: Map<string, Venue>;
  eventsById: Map<string, EventFields>;
  /** Returns undefined for a date that the copy lacks. */
  getDay(date: string): OfflineDay | undefined;
  coverage: Schemas['Box'][];
}

type OfflineListings = Schemas['OfflineListings'];

function indexDay({ venues, events }: OfflineListings, day: Schemas['OfflineDay']): OfflineDay {
  const eventsByVenueId = new Map<string, EventFields[]>();
  for (const event of day.eventIndexes.flatMap((index) => events[index] ?? [])) {
    eventsByVenueId.set(event.venueId, [...(eventsByVenueId.get(event.venueId) ?? []), event]);
  }
  const hoursByVenueId = new Map<string, DayHours>();
  for (const { hours, venueIndexes } of day.hoursGroups) {
    for (const venue of venueIndexes.flatMap((index) => venues[index] ?? [])) {
      hoursByVenueId.set(venue.id, hours);
    }
  }
  return { eventsByVenueId, hoursByVenueId };
}

/** Each day is indexed on its first use, since this runs at launch and most days are never read. */
export function indexListings(listings: OfflineListings): OfflineCopy {
  const indexedDays = new Map<string, OfflineDay>();

  function getDay(date: string) {
    const day = listings.days.find((candidate) => candidate.date === date);
    if (day && !indexedDays.has(date)) indexedDays.set(date, indexDay(listings, day));
    return indexedDays.get(date);
  }

  return {
    venuesById: new Map(listings.venues.map((venue) => [venue.id, venue])),
    eventsById: new Map(listings.events.map((event) => [event.id, event])),
    getDay,
    coverage: listings.coverage,
  };
}
