import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/types';
import { createSerialQueue } from '../utils/createSerialQueue';

import { getSavedEventsKey, type SavedEventIndex } from './savedEvents';

/**
 * A file of its own: browsing must not evict a saved event, and a long list exceeds the 2 MB that
 * Android's AsyncStorage can read.
 */
export const SAVED_EVENTS_KEY = 'saved-events';
/** Increment when `SavedEvent` changes shape; the stored copy is then ignored. */
const STORAGE_VERSION = 1;

interface StoredSavedEvents {
  version: number;
  userId: string;
  updatedAt: number;
  index: SavedEventIndex;
}

type StorageServices = Pick<Services, 'fileStorage' | 'crashReporter'>;

/** Writes are serial so that a slow one cannot restore the file after a sign-out. */
const enqueueWrite = createSerialQueue();

/** Loads the stored saved events into `queryClient`. An unreadable copy is ignored. */
export async function restoreSavedEvents(services: StorageServices, queryClient: QueryClient) {
  try {
    const json = await services.fileStorage.getItem(SAVED_EVENTS_KEY);
    const stored = JSON.parse(json ?? 'null') as StoredSavedEvents | null;
    if (stored?.version !== STORAGE_VERSION) return;
    const queryKey = getSavedEventsKey(stored.userId);
    if (queryClient.getQueryData(queryKey) === undefined) {
      queryClient.setQueryData(queryKey, stored.index, { updatedAt: stored.updatedAt });
    }
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}

/** Stores the saved events that `queryClient` holds for `userId`. Never rejects. */
export async function storeSavedEvents(
  { fileStorage, crashReporter }: StorageServices,
  queryClient: QueryClient,
  userId: string,
) {
  const state = queryClient.getQueryState<SavedEventIndex>(getSavedEventsKey(userId));
  if (!state?.data) return;
  const stored: StoredSavedEvents = {
    version: STORAGE_VERSION,
    userId,
    updatedAt: state.dataUpdatedAt,
    index: state.data,
  };
  await enqueueWrite(() => fileStorage.setItem(SAVED_EVENTS_KEY, JSON.stringify(stored))).catch(
    crashReporter.reportError,
  );
}

export async function removeStoredSavedEvents({ fileStorage, crashReporter }: StorageServices) {
  await enqueueWrite(() => fileStorage.removeItem(SAVED_EVENTS_KEY)).catch(
    crashReporter.reportError,
  );
}
