import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { ApiClient } from '../api/client';
import { monitorConnectivity } from '../api/connectivityMonitor';
import { syncOfflineCopy } from '../api/offline/offlineCopySync';
import { removeOtherAccountsQueries } from '../api/queryClient';
import { persistQueries } from '../api/queryPersistence';
import type { Services } from '../services/types';
import { trackLondonTime } from '../stores/searchState';
import { persistSession, restoreSession, useSessionStore } from '../stores/session';
import { withTimeout } from '../utils/withTimeout';

import { startMemberRuntime } from './startMemberRuntime';

const CACHE_RESTORE_TIMEOUT_MS = 2000;

/** Lets TanStack Query refetch stale data when the app returns to the foreground. */
function trackFocus(): () => void {
  const subscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => subscription.remove();
}

function trackAccount(queryClient: QueryClient): () => void {
  return useSessionStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) {
      removeOtherAccountsQueries(queryClient, user?.id);
    }
  });
}

/**
 * Starts the subscriptions that last as long as the app. `ready` resolves once the stored session
 * and query cache are loaded, and never rejects.
 */
export function startRuntime(services: Services, api: ApiClient, queryClient: QueryClient) {
  const queryCache = persistQueries(queryClient, services.storage);
  const memberRuntime = startMemberRuntime(services, api, queryClient);
  const stopFunctions = [
    memberRuntime.stop,
    queryCache.unsubscribe,
    persistSession(services),
    monitorConnectivity(api, services.network),
    syncOfflineCopy(services, api),
    trackAccount(queryClient),
    trackFocus(),
    trackLondonTime(services.clock),
  ];
  const sessionRestored = restoreSession(services);
  const cacheRestored = Promise.all([queryCache.restored, sessionRestored]).then(() =>
    removeOtherAccountsQueries(queryClient, useSessionStore.getState().user?.id),
  );

  return {
    ready: Promise.all([
      sessionRestored,
      memberRuntime.ready,
      withTimeout(cacheRestored, CACHE_RESTORE_TIMEOUT_MS),
    ]),
    stop: () => stopFunctions.forEach((stopFunction) => stopFunction()),
  };
}
