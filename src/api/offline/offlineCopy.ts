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
  daysByDate: Map<string, OfflineDay>;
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

export function indexListings(listings: OfflineListings): OfflineCopy {
  return {
    venuesById: new Map(listings.venues.map((venue) => [venue.id, venue])),
    eventsById: new Map(listings.events.map((event) => [event.id, event])),
    daysByDate: new Map(listings.days.map((day) => [day.date, indexDay(listings, day)])),
    coverage: listings.coverage,
  };
}
