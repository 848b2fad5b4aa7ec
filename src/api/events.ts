import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from './ApiContext';
import { findCachedRecord } from './cachedRecords';
import { readData } from './client';
import type { Event } from './types';

/** Returns an event at once from any cached list that holds it, and refreshes it. */
export function useEvent(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const cached = useMemo(
    () => findCachedRecord<Event>(queryClient, id, 'venue'),
    [queryClient, id],
  );
  return useQuery({
    queryKey: ['events', 'detail', id],
    queryFn: ({ signal }) =>
      readData(api.GET('/events/{id}', { params: { path: { id } }, signal })),
    initialData: cached?.record,
    initialDataUpdatedAt: cached?.updatedAt,
    staleTime: 0,
  });
}
