import { useShallow } from 'zustand/react/shallow';

import { useSearchStore, type SearchFilters } from '../stores/searchState';

import type { SearchKind } from './types';

/** Venues close as the day passes, so a response under the Open filter is fetched this often. */
export const OPEN_FILTER_INTERVAL_MS = 60_000;

export interface SearchCriteria extends SearchFilters {
  date: string;
  kind: SearchKind;
}

/** Returns the search date, option and filters as the query parameters of the API. */
export function useSearchCriteria(): SearchCriteria {
  return useSearchStore(
    useShallow(({ date, option, filters }) => ({ date, kind: option, ...filters })),
  );
}

/** Returns London's time while the results depend on it, which is for today's Open filter. */
export function useOpenFilterTime(): string | undefined {
  return useSearchStore(({ date, filters, time, today }) =>
    filters.open && date === today ? time : undefined,
  );
}
