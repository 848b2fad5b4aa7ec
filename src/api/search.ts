import { keepPreviousData, queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useIsOnline } from '../stores/connectivity';
import { useSearchStore } from '../stores/searchState';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import { hasStatus } from './errors';
import { searchOfflineVenues } from './offline/offlineSearch';
import { useOfflineFallback } from './offline/useOfflineFallback';

/** Finds venues and events by `text`. While online, the previous results stay until these arrive. */
export function useCatalogSearch(text: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  const today = useSearchStore((state) => state.today);
  const query = useQuery({
    queryKey: ['search', text],
    queryFn: ({ signal }) =>
      readData(api.GET('/search', { params: { query: { q: text } }, signal })),
    enabled: text !== '',
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
  return useOfflineFallback(
    query,
    useCallback((copy) => searchOfflineVenues(copy, text, today), [text, today]),
  );
}

async function fetchPostcode(api: ApiClient, code: string, signal: AbortSignal) {
  try {
    return await readData(api.GET('/postcodes/{code}', { params: { path: { code } }, signal }));
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

/** Locates a normalised postcode or district. The data is null when London has no such `code`. */
export function getPostcodeOptions(api: ApiClient, code: string | null) {
  return queryOptions({
    queryKey: ['postcodes', code],
    queryFn: code === null ? skipToken : ({ signal }) => fetchPostcode(api, code, signal),
  });
}

export function usePostcode(code: string | null) {
  return useQuery(getPostcodeOptions(useApi(), code));
}
