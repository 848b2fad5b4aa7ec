import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Coordinates } from '../utils/distance';

import { useApi } from './ApiContext';
import { readData } from './client';
import { listOfflineNearbyVenues } from './offline/offlineVenues';
import { useOfflineFallback } from './offline/useOfflineFallback';
import { OPEN_FILTER_INTERVAL_MS, useOpenFilterTime, useSearchCriteria } from './searchCriteria';

/** Returns the venues with something on within `radiusKm` of `center`, nearest first. */
export function useNearbyVenues(center: Coordinates | null, radiusKm: number) {
  const api = useApi();
  const criteria = useSearchCriteria();
  const currentTime = useOpenFilterTime();
  const params = center && { query: { ...criteria, ...center, radius: radiusKm } };
  const query = useQuery({
    queryKey: ['nearbyVenues', params],
    queryFn: params ? ({ signal }) => readData(api.GET('/venues', { params, signal })) : skipToken,
    refetchInterval: currentTime ? OPEN_FILTER_INTERVAL_MS : false,
  });
  return useOfflineFallback(
    query,
    useCallback(
      (copy) =>
        center
          ? listOfflineNearbyVenues(copy, { ...criteria, currentTime }, center, radiusKm)
          : undefined,
      [center, criteria, currentTime, radiusKm],
    ),
    currentTime !== undefined,
  );
}
