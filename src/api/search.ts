import { keepPreviousData, queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../stores/connectivity';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import { hasStatus } from './errors';

/** Finds venues and events by `text`. While online, the previous results stay until these arrive. */
export function useCatalogSearch(text: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['search', text],
    queryFn: ({ signal }) =>
      readData(api.GET('/search', { params: { query: { q: text } }, signal })),
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

async function fetchPostcode(api: ApiClient, code: string) {
  try {
    return await readData(api.GET('/postcodes/{code}', { params: { path: { code } } }));
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

/** Locates a normalised postcode or district. The data is null when London has no such `code`. */
export function getPostcodeOptions(api: ApiClient, code: string | null) {
  return queryOptions({
    queryKey: ['postcodes', code],
    queryFn: code === null ? skipToken : () => fetchPostcode(api, code),
  });
}

export function usePostcode(code: string | null) {
  return useQuery(getPostcodeOptions(useApi(), code));
}
