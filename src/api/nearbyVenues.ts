import { skipToken, useQuery } from '@tanstack/react-query';

import type { Coordinates } from '../utils/distance';

import { useApi } from './ApiContext';
import { readData } from './client';
import { useSearchCriteria } from './searchCriteria';

/** Returns the venues with something on within `radiusKm` of `center`, nearest first. */
export function useNearbyVenues(center: Coordinates | null, radiusKm: number) {
  const api = useApi();
  const criteria = useSearchCriteria();
  const query = center && { ...criteria, ...center, radius: radiusKm };
  return useQuery({
    queryKey: ['nearbyVenues', query],
    queryFn: query
      ? ({ signal }) => readData(api.GET('/venues', { params: { query }, signal }))
      : skipToken,
  });
}
