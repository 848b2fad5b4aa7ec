import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from './ApiContext';
import { readData } from './client';
import { listOfflinePins } from './offline/offlineVenues';
import { useOfflineFallback } from './offline/useOfflineFallback';
import { OPEN_FILTER_INTERVAL_MS, useOpenFilterTime, useSearchCriteria } from './searchCriteria';

/** Returns a pin for every venue in London with something on for the current search. */
export function usePins() {
  const api = useApi();
  const criteria = useSearchCriteria();
  const currentTime = useOpenFilterTime();
  const query = useQuery({
    queryKey: ['pins', criteria],
    queryFn: async ({ signal }) =>
      (await readData(api.GET('/pins', { params: { query: criteria }, signal }))).pins,
    refetchInterval: currentTime ? OPEN_FILTER_INTERVAL_MS : false,
  });
  return useOfflineFallback(
    query,
    useCallback(
      (copy) => listOfflinePins(copy, { ...criteria, currentTime }),
      [criteria, currentTime],
    ),
    currentTime !== undefined,
  );
}
