import { getDistanceMeters, type Coordinates } from '../../utils/distance';
import { METERS_PER_LATITUDE_DEGREE } from '../../utils/mapRegion';
import { isOpenAtOrAfter } from '../../utils/openingHours';
import type { SearchCriteria } from '../searchCriteria';
import type { DayHours, NearbyVenue, NearbyVenueList, Venue } from '../types';

import type { EventFields, OfflineCopy, OfflineDay } from './offlineCopy';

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

/** Returns `venue` with its count for `day`, or undefined when it fails `criteria`. */
function matchVenue(
  venue: Venue,
  day: OfflineDay,
  { kind, free, open, stepFree, currentTime }: OfflineCriteria,
): MatchedVenue | undefined {
  const { id, name, category, lat, lon } = venue;
  const events = day.eventsByVenueId
    .get(id)
    ?.filter(
      (event) => (kind === 'all' || event.kind === kind) && (!free || event.priceType === 'free'),
    );
  if (!events?.length) return undefined;
  if (stepFree && venue.stepFreeEntry !== 'yes') return undefined;
  const hours = day.hoursByVenueId.get(id);
  if (open && !isOpen(hours, currentTime)) return undefined;
  const firstStartTime = getFirstStartTime(events);
  return { id, name, category, lat, lon, eventCount: events.length, hours, firstStartTime };
}

/** Returns the venues with a matching event, or undefined when the copy lacks the date. */
export function listOfflinePins(
  copy: OfflineCopy,
  criteria: OfflineCriteria,
): MatchedVenue[] | undefined {
  const day = copy.getDay(criteria.date);
  return day && copy.venues.flatMap((venue) => matchVenue(venue, day, criteria) ?? []);
}

/** Returns what `GET /venues` would, or undefined when the copy lacks the date. */
export function listOfflineNearbyVenues(
  copy: OfflineCopy,
  criteria: OfflineCriteria,
  center: Coordinates,
  radiusKm: number,
): NearbyVenueList | undefined {
  const day = copy.getDay(criteria.date);
  if (!day) return undefined;
  const radiusMeters = radiusKm * 1000;
  // Latitude alone excludes most of London, without the cost of a distance.
  const maxLatOffset = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const venues = copy.venues
    .filter(({ lat }) => Math.abs(lat - center.lat) <= maxLatOffset)
    .flatMap((venue) => matchVenue(venue, day, criteria) ?? [])
    .map((venue) => ({ ...venue, distanceMeters: getDistanceMeters(center, venue) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort((a, b) => a.distanceMeters - b.distanceMeters || a.name.localeCompare(b.name));
  const insideCoverage = copy.coverage.some(
    ({ south, north, west, east }) =>
      south <= center.lat && center.lat <= north && west <= center.lon && center.lon <= east,
  );
  return { venues, insideCoverage };
}
