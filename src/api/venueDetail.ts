import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useSearchStore } from '../stores/searchState';
import { getDistanceMeters, getWalkingMinutes, type Coordinates } from '../utils/distance';

import { useApi } from './ApiContext';
import { findCachedRecord } from './cachedRecords';
import { readData } from './client';
import { useOfflineCopyStore } from './offline/offlineCopyStore';
import { getOfflineVenue, getOfflineVenueDetail } from './offline/offlineDetails';
import { useOfflineFallback } from './offline/useOfflineFallback';
import type { VenueSummary, WalkingRoute } from './types';

/** The fields that every form of a venue has, down to a map pin. */
export type VenueLocation = Pick<VenueSummary, 'id' | 'name' | 'category' | 'lat' | 'lon'> &
  Partial<VenueSummary>;

/** Returns a venue with its events, including those on the search `date`. */
export function useVenue(id: string, date: string) {
  const api = useApi();
  const today = useSearchStore((state) => state.today);
  const query = useQuery({
    queryKey: ['venues', 'detail', id, date],
    queryFn: ({ signal }) =>
      readData(api.GET('/venues/{id}', { params: { path: { id }, query: { date } }, signal })),
  });
  return useOfflineFallback(
    query,
    useCallback((copy) => getOfflineVenueDetail(copy, id, today, date), [id, today, date]),
  );
}

/** Returns a venue's name and position from the offline copy or any cached response, without a request. */
export function useCachedVenue(id: string): VenueLocation | undefined {
  const queryClient = useQueryClient();
  const today = useSearchStore((state) => state.today);
  const copy = useOfflineCopyStore((state) => state.copy);
  return useMemo(
    () =>
      (copy && getOfflineVenue(copy, id, today)) ??
      findCachedRecord<VenueLocation>(queryClient, id, 'lat')?.record,
    [copy, id, queryClient, today],
  );
}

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
