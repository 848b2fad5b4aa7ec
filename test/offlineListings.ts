import type { DayHours, Event, Schemas } from '../src/api/types';
import { addDays } from '../src/utils/dates';
import { isOnDate } from '../src/utils/eventLabels';

import { TODAY } from './factories';

/**
 * Builds the server's offline copy of `events` from `TODAY`, with a shard for each venue. Every
 * venue has `periods` each day.
 */
export function buildOfflineListings(
  events: Event[],
  periods?: DayHours['periods'],
): Schemas['OfflineListings'] {
  const venues = [...new Set(events.map(({ venue }) => venue))] as Schemas['Venue'][];
  const dates = Array.from({ length: 8 }, (_, index) => addDays(TODAY, index));

  function buildShard(venue: Schemas['Venue']): Schemas['OfflineShard'] {
    const venueEvents = events.filter((event) => event.venue === venue);
    return {
      venues: [venue],
      events: venueEvents.map((event) => ({ ...event, venue: undefined })),
      days: dates.map((date) => ({
        date,
        eventIndexes: venueEvents.flatMap((event, index) => (isOnDate(event, date) ? index : [])),
        hoursGroups: periods ? [{ hours: { date, periods }, venueIndexes: [0] }] : [],
      })),
    };
  }

  const coverage = [{ south: 51.3, north: 51.6, west: -0.4, east: 0.2 }];
  return { dates, coverage, shards: venues.map(buildShard) };
}
