import { useQuery } from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { readData } from './client';
import { useSearchCriteria } from './searchCriteria';

/** Returns a pin for every venue in London with something on for the current search. */
export function usePins() {
  const api = useApi();
  const query = useSearchCriteria();
  return useQuery({
    queryKey: ['pins', query],
    queryFn: async ({ signal }) =>
      (await readData(api.GET('/pins', { params: { query }, signal }))).pins,
  });
}
