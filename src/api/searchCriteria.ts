import { useShallow } from 'zustand/react/shallow';

import { useSearchStore } from '../stores/searchState';

/** Returns the search date, option and filters as the query parameters of the API. */
export function useSearchCriteria() {
  return useSearchStore(
    useShallow(({ date, option, filters }) => ({ date, kind: option, ...filters })),
  );
}
