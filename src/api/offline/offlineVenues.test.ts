import { buildEvent, buildVenue, TODAY } from '../../../test/factories';
import { buildOfflineListings } from '../../../test/offlineListings';
import type { DayHours, Event } from '../types';

import { indexListings } from './offlineCopy';
import { listOfflineNearbyVenues, type OfflineCriteria } from './offlineVenues';

const CENTER = { lat: 51.5, lon: -0.17 };
const CRITERIA = { date: TODAY, kind: 'all', free: false, open: false, stepFree: false } as const;
const DAYTIME = [{ opens: '10:00', closes: '17:00' }];

function listVenues(
  events: Event[],
  criteria?: Partial<OfflineCriteria>,
  periods?: DayHours['periods'],
) {
  const copy = indexListings(buildOfflineListings(events, periods));
  return listOfflineNearbyVenues(copy, { ...CRITERIA, ...criteria }, CENTER, 1)?.venues;
}

test('lists the venues inside the radius by distance and then by name', () => {
  const events = Object.entries({ Far: 51.51, Near: 51.505, B: 51.501, A: 51.501 }).map(
    ([name, lat]) => buildEvent({ venue: buildVenue({ name, lat, lon: CENTER.lon }) }),
  );

  expect(listVenues(events)?.map(({ name }) => name)).toEqual(['A', 'B', 'Near']);
});

test('counts only the events of the search option', () => {
  const venue = buildVenue();
  const events = [buildEvent({ venue }), buildEvent({ venue, kind: 'event' })];

  expect(listVenues(events, { kind: 'event' })).toMatchObject([{ eventCount: 1 }]);
});

test.each(['free', 'open', 'stepFree'])('fails the %s filter for an unknown value', (filter) => {
  expect(listVenues([buildEvent()], { [filter]: true })).toEqual([]);
});

test('passes every filter for a free event at an open, step-free venue', () => {
  const event = buildEvent({ priceType: 'free', venue: buildVenue({ stepFreeEntry: 'yes' }) });

  expect(listVenues([event], { free: true, open: true, stepFree: true }, DAYTIME)).toHaveLength(1);
});

test.each([
  ['09:00', 1],
  ['16:59', 1],
  ['17:00', 0],
])('with the Open filter at %s lists %d venue that closes at 17:00', (currentTime, venueCount) => {
  expect(listVenues([buildEvent()], { open: true, currentTime }, DAYTIME)).toHaveLength(venueCount);
});

test('has no answer for a date after the last day', () => {
  expect(listVenues([buildEvent()], { date: '2027-01-18' })).toBeUndefined();
});

test('reports a point outside the coverage', () => {
  const copy = indexListings(buildOfflineListings([]));

  const result = listOfflineNearbyVenues(copy, CRITERIA, { lat: 51.66, lon: -0.39 }, 1);

  expect(result).toEqual({ venues: [], insideCoverage: false });
});
