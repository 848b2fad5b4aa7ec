import { getDistanceMeters, type Coordinates } from '../../utils/distance';
import { isOpenAtOrAfter } from '../../utils/openingHours';
import type { SearchCriteria } from '../searchCriteria';
import type { DayHours, NearbyVenue, NearbyVenueList } from '../types';

import type { EventFields, OfflineCopy } from './offlineCopy';

export interface OfflineCriteria extends SearchCriteria {
  /** London's time when `date` is today: the Open filter then ignores hours that have passed. */
  currentTime?: string;
}

type MatchedVenue = Omit<NearbyVenue, 'distanceMeters'>;

function isOpen(hours: DayHours | undefined, currentTime: string | undefined): boolean {
  if (!hours) return false;
  return currentTime ? isOpenAtOrAfter(hours, currentTime) : hours.periods.length > 0;
}

function getFirstStartTime(events: EventFields[]): string | undefined {
  const startTimes = events.map(({ startTime }) => startTime);
  return startTimes.includes(undefined) ? undefined : startTimes.sort()[0];
}

/** Returns the venues with a matching event, or undefined when the copy lacks the date. */
export function listOfflinePins(
  copy: OfflineCopy,
  { date, kind, free, open, stepFree, currentTime }: OfflineCriteria,
): MatchedVenue[] | undefined {
  const day = copy.daysByDate.get(date);
  if (!day) return undefined;
  return [...day.eventsByVenueId].flatMap(([id, dayEvents]) => {
    const venue = copy.venuesById.get(id);
    const hours = day.hoursByVenueId.get(id);
    const events = dayEvents.filter(
      (event) => (kind === 'all' || event.kind === kind) && (!free || event.priceType === 'free'),
    );
    if (!venue || events.length === 0) return [];
    if (stepFree && venue.stepFreeEntry !== 'yes') return [];
    if (open && !isOpen(hours, currentTime)) return [];
    const { name, category, lat, lon } = venue;
    const firstStartTime = getFirstStartTime(events);
    return { id, name, category, lat, lon, eventCount: events.length, hours, firstStartTime };
  });
}

/** Returns what `GET /venues` would, or undefined when the copy lacks the date. */
export function listOfflineNearbyVenues(
  copy: OfflineCopy,
  criteria: OfflineCriteria,
  center: Coordinates,
  radiusKm: number,
): NearbyVenueList | undefined {
  const venues = listOfflinePins(copy, criteria)
    ?.map((venue) => ({ ...venue, distanceMeters: getDistanceMeters(center, venue) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusKm * 1000)
    .sort((a, b) => a.distanceMeters - b.distanceMeters || a.name.localeCompare(b.name));
  const insideCoverage = copy.coverage.some(
    ({ south, north, west, east }) =>
      south <= center.lat && center.lat <= north && west <= center.lon && center.lon <= east,
  );
  return venues && { venues, insideCoverage };
}
