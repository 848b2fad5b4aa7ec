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

function indexDay(shards: Schemas['OfflineShard'][], dayIndex: number): OfflineDay {
  const eventsByVenueId = new Map<string, EventFields[]>();
  const hoursByVenueId = new Map<string, DayHours>();
  for (const { venues, events, days } of shards) {
    const { eventIndexes = [], hoursGroups = [] } = days[dayIndex] ?? {};
    for (const event of eventIndexes.flatMap((index) => events[index] ?? [])) {
      eventsByVenueId.set(event.venueId, [...(eventsByVenueId.get(event.venueId) ?? []), event]);
    }
    for (const { hours, venueIndexes } of hoursGroups) {
      for (const venue of venueIndexes.flatMap((index) => venues[index] ?? [])) {
        hoursByVenueId.set(venue.id, hours);
      }
    }
  }
  return { eventsByVenueId, hoursByVenueId };
}

/** Each day is indexed on its first use, since this runs at launch and most days are never read. */
export function indexListings({
  dates,
  coverage,
  shards,
}: Schemas['OfflineListings']): OfflineCopy {
  const indexedDays = new Map<string, OfflineDay>();

  function getDay(date: string) {
    const dayIndex = dates.indexOf(date);
    if (dayIndex >= 0 && !indexedDays.has(date)) indexedDays.set(date, indexDay(shards, dayIndex));
    return indexedDays.get(date);
  }

  return {
    venuesById: new Map(shards.flatMap(({ venues }) => venues).map((venue) => [venue.id, venue])),
    eventsById: new Map(shards.flatMap(({ events }) => events).map((event) => [event.id, event])),
    getDay,
    coverage,
  };
}
