import { queryOptions, useQuery } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';

export function getActiveNewsOptions(api: ApiClient) {
  return queryOptions({
    queryKey: ['news', 'active'],
    queryFn: async ({ signal }) => (await readData(api.GET('/news/active', { signal }))).items,
  });
}

export function useActiveNews() {
  return useQuery(getActiveNewsOptions(useApi()));
}
