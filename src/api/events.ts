import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useSearchStore } from '../stores/searchState';

import { useApi } from './ApiContext';
import { findCachedRecord, invalidateCopiesOf } from './cachedRecords';
import { readData } from './client';
import { hasStatus } from './errors';
import { getOfflineEvent } from './offline/offlineDetails';
import { useOfflineFallback } from './offline/useOfflineFallback';
import type { Event } from './types';

/** Returns an event at once from any cached list that holds it, and refreshes it. */
export function useEvent(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const today = useSearchStore((state) => state.today);
  const cached = useMemo(
    () => findCachedRecord<Event>(queryClient, id, 'venue'),
    [queryClient, id],
  );
  const query = useQuery({
    queryKey: ['events', 'detail', id],
    queryFn: async ({ signal }) => {
      try {
        const event = await readData(api.GET('/events/{id}', { params: { path: { id } }, signal }));
        if (event.status === 'cancelled' || event.venue.archived)
          invalidateCopiesOf(queryClient, id);
        return event;
      } catch (error) {
        if (hasStatus(error, 404)) invalidateCopiesOf(queryClient, id);
        throw error;
      }
    },
    initialData: cached?.record,
    initialDataUpdatedAt: cached?.updatedAt,
    staleTime: 0,
  });
  return useOfflineFallback(
    query,
    useCallback((copy) => getOfflineEvent(copy, id, today), [id, today]),
  );
}
