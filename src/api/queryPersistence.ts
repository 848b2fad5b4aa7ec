import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import debounce from 'lodash.debounce';

import type { KeyValueStorage } from '../services/types';

import { hasStatus } from './errors';
import { isEditorKey } from './queryClient';

type StoredQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'query-cache';
/** Android's AsyncStorage cannot read a value over 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000;
/** Increment when a query's key or data changes shape; the stored cache is then discarded. */
const CACHE_VERSION = '1';
/** Covers the fields of a stored query other than its key and data. */
const QUERY_OVERHEAD_BYTES = 600;
/** A tap changes the cache, and serialising it in that frame would delay the tap's result. */
const WRITE_DELAY_MS = 1000;

/** Query data is immutable, so each response is measured once. */
const dataSizes = new WeakMap<object, number>();

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

function getDataSize(data: unknown): number {
  if (typeof data !== 'object' || data === null) {
    return countJsonBytes(data);
  }
  const size = dataSizes.get(data) ?? countJsonBytes(data);
  dataSizes.set(data, size);
  return size;
}

/** Keeps the data of a query whose last refetch failed or is in flight, as a plain success. */
function toSettledQuery({ state, ...query }: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...state,
      status: 'success',
      fetchStatus: 'idle',
      error: null,
      fetchFailureCount: 0,
      fetchFailureReason: null,
    },
  };
}

/** Serialises the queries that fit in `MAX_CACHE_BYTES`, most recent first. */
function serializeCache(client: PersistedClient): string {
  const rankedQueries = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries: StoredQuery[] = [];
  let freeBytes = MAX_CACHE_BYTES - QUERY_OVERHEAD_BYTES;
  for (const query of rankedQueries) {
    const keySize = countJsonBytes([query.queryKey, query.queryHash]);
    const size = getDataSize(query.state.data) + keySize + QUERY_OVERHEAD_BYTES;
    if (size <= freeBytes) {
      queries.push(toSettledQuery(query));
      freeBytes -= size;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function shouldStoreQuery({ queryKey, meta, state }: Query): boolean {
  const hasData = state.data !== undefined && !hasStatus(state.error, 404);
  return hasData && meta?.persistence !== 'none' && !isEditorKey(queryKey);
}

/** Restores the stored cache and stores each later change. An unreadable cache is discarded. */
export function persistQueries(queryClient: QueryClient, storage: KeyValueStorage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
    throttleTime: 0, // Its own delay could be neither flushed nor cancelled.
  });
  const scheduleWrite = debounce(persister.persistClient, WRITE_DELAY_MS, {
    maxWait: WRITE_DELAY_MS,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: { ...persister, persistClient: scheduleWrite },
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: shouldStoreQuery },
  });
  // The system may end a backgrounded app before the delay has passed.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (!isFocused) void scheduleWrite.flush();
  });
  return {
    restored: restoration.catch(() => undefined),
    unsubscribe() {
      unsubscribe();
      unsubscribeFromFocus();
      scheduleWrite.cancel();
    },
  };
}
