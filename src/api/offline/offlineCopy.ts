import type { DayHours, Schemas, Venue } from '../types';

export type EventFields = Schemas['EventFields'];

/** What the server decided for one date, by venue id. */
export interface OfflineDay {
  eventsByVenueId: Map<string, EventFields[]>;
  hoursByVenueId: Map<string, DayHours>;
}

/**
 * The listings for today and the next 7 days. Records have no index by id: a screen reads only a
 * few, and building one would delay the launch.
 */
export interface OfflineCopy {
  venues: Venue[];
  events: EventFields[];
  /** Returns undefined for a date that the copy lacks. */
  getDay(date: string): OfflineDay | undefined;
  coverage: Schemas['Box'][];
}

type OfflineListings = Schemas['OfflineListings'];

function indexDay({ shards }: OfflineListings, dayIndex: number): OfflineDay {
  const eventsByVenueId = new Map<string, EventFields[]>();
  const hoursByVenueId = new Map<string, DayHours>();
  for (const { venues, events, days } of shards) {
    const { eventIndexes = [], hoursGroups = [] } = days[dayIndex] ?? {};
    for (const index of eventIndexes) {
      const event = events[index];
      if (!event) continue;
      const venueEvents = eventsByVenueId.get(event.venueId);
      if (venueEvents) venueEvents.push(event);
      else eventsByVenueId.set(event.venueId, [event]);
    }
    for (const { hours, venueIndexes } of hoursGroups) {
      for (const index of venueIndexes) {
        const venue = venues[index];
        if (venue) hoursByVenueId.set(venue.id, hours);
      }
    }
  }
  return { eventsByVenueId, hoursByVenueId };
}

/** Each day is indexed on its first use, since this runs at launch and most days are never read. */
export function indexListings(listings: OfflineListings): OfflineCopy {
  const indexedDays = new Map<string, OfflineDay>();

  function getDay(date: string) {
    const dayIndex = listings.dates.indexOf(date);
    if (dayIndex >= 0 && !indexedDays.has(date)) {
      indexedDays.set(date, indexDay(listings, dayIndex));
    }
    return indexedDays.get(date);
  }

  return {
    venues: listings.shards.flatMap((shard) => shard.venues),
    events: listings.shards.flatMap((shard) => shard.events),
    getDay,
    coverage: listings.coverage,
  };
}
