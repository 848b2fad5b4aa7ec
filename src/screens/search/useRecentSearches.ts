import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';

const STORAGE_KEY = 'recent-searches';
const QUERY_KEY = ['device', STORAGE_KEY];
const MAX_SEARCH_COUNT = 8;

/** The searches that led somewhere, newest first, kept on the device. */
export function useRecentSearches() {
  const { storage, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const { data: recentSearches = [], isPending } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async (): Promise<string[]> =>
      JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'),
    networkMode: 'always',
    staleTime: Infinity,
    meta: { persistence: 'none' },
  });

  function storeSearches(searches: string[]) {
    queryClient.setQueryData(QUERY_KEY, searches);
    storage.setItem(STORAGE_KEY, JSON.stringify(searches)).catch(crashReporter.reportError);
  }

  function addSearch(text: string) {
    const others = recentSearches.filter((other) => other.toLowerCase() !== text.toLowerCase());
    storeSearches([text, ...others].slice(0, MAX_SEARCH_COUNT));
  }

  return { recentSearches, isPending, addSearch, clearSearches: () => storeSearches([]) };
}
