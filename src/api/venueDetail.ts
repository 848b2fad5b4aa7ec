import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useSearchStore } from '../stores/searchState';

import { useApi } from './ApiContext';
import { findCachedRecord, invalidateCopiesOf } from './cachedRecords';
import { readData } from './client';
import { useOfflineCopyStore } from './offline/offlineCopyStore';
import { getOfflineVenue, getOfflineVenueDetail } from './offline/offlineDetails';
import { useOfflineFallback } from './offline/useOfflineFallback';
import type { VenueSummary } from './types';

/** The fields that every form of a venue has, down to a map pin. */
export type VenueLocation = Pick<VenueSummary, 'id' | 'name' | 'category' | 'lat' | 'lon'> &
  Partial<VenueSummary>;

/** Returns a venue with its events, including those on the search `date`. */
export function useVenue(id: string, date: string) {
  const api = useApi();
  const today = useSearchStore((state) => state.today);
  const query = useQuery({
    // "On now" and "Coming up" are relative to today, so an earlier day's response is not reused.
    queryKey: ['venues', 'detail', id, date, today],
    queryFn: async ({ client, signal }) => {
      const params = { path: { id }, query: { date } };
      const venue = await readData(api.GET('/venues/{id}', { params, signal }));
      if (venue.archived) invalidateCopiesOf(client, id);
      return venue;
    },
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
