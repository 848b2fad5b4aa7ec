import { skipToken, useQuery } from '@tanstack/react-query';

import { getDistanceMeters, getWalkingMinutes, type Coordinates } from '../utils/distance';

import { useApi } from './ApiContext';
import { readData } from './client';
import type { WalkingRoute } from './types';
import type { VenueLocation } from './venueDetail';

function estimateRoute(origin: Coordinates, { lat, lon }: Coordinates): WalkingRoute {
  const distanceMeters = getDistanceMeters(origin, { lat, lon });
  const durationMinutes = getWalkingMinutes(distanceMeters);
  return { path: [origin, { lat, lon }], distanceMeters, durationMinutes };
}

/** Returns the server's route from `origin`, and the same estimate made locally until it arrives. */
export function useWalkingRoute(venue: VenueLocation, origin?: Coordinates) {
  const api = useApi();
  const params = origin && { path: { id: venue.id }, query: origin };
  const { data } = useQuery({
    queryKey: ['venues', 'route', params],
    queryFn: params
      ? ({ signal }) => readData(api.GET('/venues/{id}/route', { params, signal }))
      : skipToken,
    gcTime: 0,
    // The key holds the user's position.
    meta: { persistence: 'none' },
  });
  return origin && (data ?? estimateRoute(origin, venue));
}
