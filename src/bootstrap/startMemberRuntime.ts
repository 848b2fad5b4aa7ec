import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import { getErrorMessage, hasStatus, type ApiError } from '../api/errors';
import { getProfileOptions } from '../api/profile';
import { startSaveSync } from '../api/saveSync';
import {
  removeStoredSavedEvents,
  restoreSavedEvents,
  storeSavedEvents,
} from '../api/savedEventStorage';
import { getSavedEventsOptions } from '../api/savedEvents';
import { showToast } from '../components/feedback/toast';
import { i18n } from '../i18n';
import type { Services } from '../services/types';
import { restoreSaveQueue, type SaveChange } from '../stores/saveQueue';
import { useSessionStore } from '../stores/session';

function showRefusal(change: SaveChange, error: ApiError) {
  const message =
    change.type === 'save' && hasStatus(error, 404)
      ? i18n.t('saved.noLongerListed', { title: change.event.title })
      : getErrorMessage(error);
  showToast({ message, tone: 'error' });
}

/** Keeps one member's profile and saved events current, whichever screen is open. */
function syncAccount(services: Services, api: ApiClient, queryClient: QueryClient, userId: string) {
  const profile = new QueryObserver(queryClient, getProfileOptions(api, userId));
  const savedEvents = new QueryObserver(queryClient, {
    ...getSavedEventsOptions(api, userId),
    notifyOnChangeProps: ['dataUpdatedAt'],
  });
  const stopFunctions = [
    // An observer fetches only while it has a listener.
    profile.subscribe(() => undefined),
    savedEvents.subscribe(() => void storeSavedEvents(services, queryClient, userId)),
    startSaveSync({ services, api, queryClient, userId, onRefused: showRefusal }),
  ];
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}

/**
 * Synchronises whichever member is signed in. `ready` resolves once the save queue and the saved
 * events are loaded, and never rejects.
 */
export function startMemberRuntime(services: Services, api: ApiClient, queryClient: QueryClient) {
  function startAccountSync() {
    const { user } = useSessionStore.getState();
    return user ? syncAccount(services, api, queryClient, user.id) : undefined;
  }

  let stopAccountSync = startAccountSync();
  const unsubscribe = useSessionStore.subscribe(({ user, isExpired }, previous) => {
    if (user?.id === previous.user?.id) return;
    stopAccountSync?.();
    if (previous.user) void removeStoredSavedEvents(services);
    if (isExpired) showToast({ message: i18n.t('errors.signedOut'), tone: 'info' });
    stopAccountSync = startAccountSync();
  });

  return {
    ready: Promise.all([restoreSaveQueue(services), restoreSavedEvents(services, queryClient)]),
    stop() {
      unsubscribe();
      stopAccountSync?.();
    },
  };
}
