import { queryOptions, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { useIsOnline } from '../stores/connectivity';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';

export function getActiveNewsOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['news', 'active'],
    queryFn: async ({ signal }) => (await readData(api.GET('/news/active', { signal }))).items,
  });
}

/** Offline, the items that have ended since the last response are left out. */
export function useActiveNews() {
  const isOnline = useIsOnline();
  const { clock } = useServices();
  return useQuery({
    ...getActiveNewsOptions(useApi()),
    select: (items) => items.filter(({ activeTo }) => isOnline || clock.now() < new Date(activeTo)),
  });
}
