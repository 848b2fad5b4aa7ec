import type { DayHours, Event, Schemas } from '../src/api/types';
import { addDays } from '../src/utils/dates';
import { isOnDate } from '../src/utils/eventLabels';

import { TODAY } from './factories';

/** Builds the server's offline copy of `events` from `TODAY`. Every venue has `periods` each day. */
export function buildOfflineListings(
  events: Event[],
  periods?: DayHours['periods'],
): Schemas['OfflineListings'] {
  const venues = [...new Set(events.map(({ venue }) => venue))] as Schemas['Venue'][];
  const dates = Array.from({ length: 8 }, (_, index) => addDays(TODAY, index));
  return {
    venues,
    events: events.map((event) => ({ ...event, venue: undefined })),
    days: dates.map((date) => ({
      date,
      eventIndexes: events.flatMap((event, index) => (isOnDate(event, date) ? index : [])),
      hoursGroups: periods ? [{ hours: { date, periods }, venueIndexes: [...venues.keys()] }] : [],
    })),
    coverage: [{ south: 51.3, north: 51.6, west: -0.4, east: 0.2 }],
  };
}
