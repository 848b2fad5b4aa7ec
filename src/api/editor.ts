import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import { useSessionStore } from '../stores/session';

import { EDITOR_KEY } from './queryClient';

const PAGE_LIMIT = 50;

/** Editors share records, so a screen never starts from a copy that another screen fetched. */
const UNCACHED = { staleTime: 0, gcTime: 0 };

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Adds the account to `key`, so that a mounted query fetches again after a new sign-in. */
export function useEditorKey(key: QueryKey): QueryKey {
  return [...EDITOR_KEY, useSessionStore((state) => state.user?.id), ...key];
}

export function useEditorQuery<Data>(
  key: QueryKey,
  fetchData: (signal: AbortSignal) => Promise<Data>,
  { enabled = true } = {},
) {
  return useQuery({
    ...UNCACHED,
    queryKey: useEditorKey(key),
    queryFn: ({ signal }) => fetchData(signal),
    enabled,
  });
}

/** An item can change position between the requests for two pages, and so arrive twice. */
function listUniqueItems<Item extends { id: string }>({ pages }: { pages: Page<Item>[] }) {
  return [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()];
}

/** A paged list whose `data` is every loaded item. It keeps its items while a new `key` loads. */
export function useEditorList<Item extends { id: string }>(
  key: QueryKey,
  fetchPage: (page: { cursor?: string; limit: number }, signal: AbortSignal) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    ...UNCACHED,
    queryKey: useEditorKey(key),
    queryFn: ({ pageParam, signal }) => fetchPage({ cursor: pageParam, limit: PAGE_LIMIT }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: listUniqueItems<Item>,
  });
}

/**
 * Returns `write` wrapped so that it invalidates every query, since an edit can change any public
 * screen. It does so after a failure too: a conflict means that the cached data is out of date.
 */
export function useEditorWrite<Input, Result>(write: (input: Input) => Promise<Result>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSettled: () => void queryClient.invalidateQueries(),
  }).mutateAsync;
}
