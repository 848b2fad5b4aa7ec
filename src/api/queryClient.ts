import { QueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';

import { isTransientError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query out of the stored cache. */
      persistence?: 'none';
    };
  }
}

const STALE_TIME_MS = 60_000;
const GARBAGE_COLLECTION_TIME_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_RETRY_COUNT = 2;

/** Prefixes the key of every editor query. Such a query is never stored. */
export const EDITOR_KEY = ['editor'] as const;

const MEMBER_SCOPE = 'member';

/** Returns the prefix for the keys of one member's queries, which sign-out removes. */
export function getMemberKey(userId: string | undefined) {
  return [MEMBER_SCOPE, userId] as const;
}

function isMemberKey(queryKey: QueryKey): boolean {
  return queryKey[0] === MEMBER_SCOPE;
}

export function isEditorKey(queryKey: QueryKey): boolean {
  return queryKey[0] === EDITOR_KEY[0];
}

/** While offline a query is paused and keeps its data, and a mutation fails at once. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Removes all editor data, and the member data of every account other than `userId`. */
export function removeOtherAccountsQueries(queryClient: QueryClient, userId: string | undefined) {
  queryClient.removeQueries({
    predicate: ({ queryKey }) =>
      isEditorKey(queryKey) || (isMemberKey(queryKey) && queryKey[1] !== userId),
  });
}
