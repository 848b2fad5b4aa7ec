import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Services } from '../../services/types';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { ApiClient } from '../client';
import type { Schemas } from '../types';

import { indexListings } from './offlineCopy';
import { useOfflineCopyStore } from './offlineCopyStore';

/**
 * Names the body in file storage, since it exceeds AsyncStorage's limits, and its ETag and age in
 * AsyncStorage. Change the version when `OfflineListings` changes shape.
 */
export const OFFLINE_COPY_KEY = 'offline-listings-v2';
/** Any edit changes the copy, so a shorter interval would cost mobile data. */
const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

type SyncServices = Pick<Services, 'clock' | 'fileStorage' | 'storage'>;

function parseCopy(body: string) {
  return indexListings(JSON.parse(body) as Schemas['OfflineListings']);
}

async function restoreCopy({ fileStorage, storage }: SyncServices) {
  const [body, metadata] = await Promise.all([
    fileStorage.getItem(OFFLINE_COPY_KEY),
    storage.getItem(OFFLINE_COPY_KEY),
  ]);
  if (body && metadata) {
    const { etag, checkedAt } = JSON.parse(metadata) as { etag?: string; checkedAt: number };
    useOfflineCopyStore.setState({ copy: parseCopy(body), etag, checkedAt });
  }
}

async function downloadCopy({ clock, fileStorage, storage }: SyncServices, api: ApiClient) {
  const { data: body, response } = await api.GET('/offline-listings', {
    headers: { 'If-None-Match': useOfflineCopyStore.getState().etag },
    parseAs: 'text',
  });
  if (!body && response.status !== 304) return;
  const checkedAt = clock.now().getTime();
  useOfflineCopyStore.setState({
    ...(body && { copy: parseCopy(body) }),
    checkedAt,
    isOutdated: false,
  });
  if (body) {
    await fileStorage.setItem(OFFLINE_COPY_KEY, body);
    // Only a stored body's ETag is sent, so a failed write is repeated by the next download.
    useOfflineCopyStore.setState({ etag: response.headers.get('ETag') ?? undefined });
  }
  const { etag } = useOfflineCopyStore.getState();
  await storage.setItem(OFFLINE_COPY_KEY, JSON.stringify({ etag, checkedAt }));
}

/**
 * Restores the offline copy, then refreshes it when it is an hour old: at launch, on reconnection
 * and on each return to the foreground. An outdated copy is refreshed at once. A failure keeps the
 * previous copy. Returns the function that stops it.
 */
export function syncOfflineCopy(services: SyncServices, api: ApiClient): () => void {
  const enqueueTask = createSerialQueue();

  async function refreshStaleCopy() {
    const { checkedAt, isOutdated } = useOfflineCopyStore.getState();
    const ageMs = Math.abs(services.clock.now().getTime() - checkedAt);
    if ((isOutdated || ageMs >= REFRESH_INTERVAL_MS) && onlineManager.isOnline()) {
      await downloadCopy(services, api);
    }
  }

  function queueRefresh() {
    enqueueTask(refreshStaleCopy).catch(() => undefined);
  }

  enqueueTask(() => restoreCopy(services)).catch(() => undefined);
  queueRefresh();
  const unsubscribeFunctions = [
    useOfflineCopyStore.subscribe(({ isOutdated }) => isOutdated && queueRefresh()),
    onlineManager.subscribe(queueRefresh),
    focusManager.subscribe((isFocused) => isFocused && queueRefresh()),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
