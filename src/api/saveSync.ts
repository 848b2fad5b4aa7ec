import type { QueryClient } from '@tanstack/react-query';

import type { Services } from '../services/types';
import { selectIsOnline, useConnectivityStore } from '../stores/connectivity';
import {
  dequeueChange,
  getQueuedChanges,
  subscribeToSaveQueue,
  type SaveChange,
} from '../stores/saveQueue';

import { readData, type ApiClient } from './client';
import { ApiError, hasStatus, isTransientError } from './errors';
import { storeSavedEvents } from './savedEventStorage';
import { fetchSavedEvents, getSavedEventsKey, type SavedEventIndex } from './savedEvents';
import type { SavedEvent } from './types';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

interface SaveSyncOptions {
  services: Pick<Services, 'storage' | 'fileStorage' | 'crashReporter'>;
  api: ApiClient;
  queryClient: QueryClient;
  userId: string;
  /** Called for a change that the server refused permanently, and that has left the queue. */
  onRefused: (change: SaveChange, error: ApiError) => void;
}

/** Returns the saved event, or undefined after an unsave. */
async function sendChange(api: ApiClient, change: SaveChange): Promise<SavedEvent | undefined> {
  const params = { path: { eventId: change.eventId } };
  if (change.type === 'unsave') {
    await readData(api.DELETE('/saved/{eventId}', { params }));
    return undefined;
  }
  return readData(api.PUT('/saved/{eventId}', { params, body: { reminder: change.reminder } }));
}

/** A 401 is not a refusal: the change waits for the same member to sign in again. */
function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error) && !hasStatus(error, 401);
}

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000);
}

/**
 * Sends the queued changes of `userId`, one request at a time, whenever the app is online.
 * Returns the function that stops it, which must be called when that member's session ends.
 */
export function startSaveSync({ services, api, queryClient, userId, onRefused }: SaveSyncOptions) {
  const queryKey = getSavedEventsKey(userId);
  let isStopped = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Runs before the change leaves the queue, so that no render or restart shows the old state. */
  async function recordResult(eventId: string, savedEvent: SavedEvent | undefined) {
    if (isStopped) return;
    const state = queryClient.getQueryState<SavedEventIndex>(queryKey);
    const index = { ...(state?.data ?? (await fetchSavedEvents(api))) };
    if (isStopped) return;
    if (savedEvent) {
      index[eventId] = savedEvent;
    } else {
      delete index[eventId];
    }
    queryClient.setQueryData(queryKey, index, { updatedAt: state?.dataUpdatedAt || undefined });
    // A list that is in flight may predate the change. Refetching cancels it.
    void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
    await storeSavedEvents(services, queryClient, userId);
  }

  async function processChange(change: SaveChange) {
    try {
      await recordResult(change.eventId, await sendChange(api, change));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (!isStopped) onRefused(change, error);
      void queryClient.invalidateQueries({ queryKey });
    }
    await dequeueChange(services.storage, userId, change);
  }

  async function sendNextChange() {
    const [change] = getQueuedChanges(userId);
    const isOnline = selectIsOnline(useConnectivityStore.getState());
    if (!change || !isOnline || isStopped || isSending || retryTimer !== undefined) return;
    isSending = true;
    try {
      await processChange(change);
      failureCount = 0;
    } catch (error) {
      if (!(error instanceof ApiError)) services.crashReporter.reportError(error);
      if (!isStopped) retryTimer = setTimeout(resumeSending, getRetryDelayMs(error, failureCount));
      failureCount += 1;
    }
    isSending = false;
    void sendNextChange();
  }

  function resumeSending() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    void sendNextChange();
  }

  const unsubscribeFromQueue = subscribeToSaveQueue(sendNextChange);
  const unsubscribeFromConnectivity = useConnectivityStore.subscribe((state, previous) => {
    if (selectIsOnline(state) && !selectIsOnline(previous)) resumeSending();
  });
  resumeSending();

  return function stopSaveSync() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromQueue();
    unsubscribeFromConnectivity();
  };
}
