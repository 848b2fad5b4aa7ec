import { create } from 'zustand';

import type { Event, ReminderChoice, User } from '../api/types';
import type { KeyValueStorage, Services } from '../services/types';
import { createSerialQueue } from '../utils/createSerialQueue';

import { useSessionStore } from './session';

export const SAVE_QUEUE_KEY = 'save-queue';

/** The state that a member last chose for one event, until the server confirms it. */
export type SaveChange =
  | { type: 'unsave'; eventId: string }
  | {
      type: 'save';
      eventId: string;
      /** Displayed until the server's copy arrives. */
      event: Event;
      /** Undefined keeps the reminder of an existing save, and gives a new one the default. */
      reminder?: ReminderChoice;
    };

/** Each account's changes, oldest first and at most one per event. */
type ChangesByUserId = Partial<Record<string, SaveChange[]>>;

const NO_CHANGES: SaveChange[] = [];

const useSaveQueueStore = create<ChangesByUserId>(() => ({}));

const enqueueWrite = createSerialQueue();

export const subscribeToSaveQueue = useSaveQueueStore.subscribe;

export function getQueuedChanges(userId: string): SaveChange[] {
  return useSaveQueueStore.getState()[userId] ?? NO_CHANGES;
}

/** Subscribes to the part of the signed-in member's queue that `select` returns. */
export function useQueuedChanges<Selection>(select: (changes: SaveChange[]) => Selection) {
  const userId = useSessionStore((state) => state.user?.id);
  return useSaveQueueStore((queues) => select((userId && queues[userId]) || NO_CHANGES));
}

/** Loads the stored queue, which has its own key so that no fault in a cache can discard it. */
export async function restoreSaveQueue({
  storage,
  crashReporter,
}: Pick<Services, 'storage' | 'crashReporter'>) {
  try {
    const json = await storage.getItem(SAVE_QUEUE_KEY);
    useSaveQueueStore.setState(JSON.parse(json ?? '{}') as ChangesByUserId, true);
  } catch (error) {
    crashReporter.reportError(error);
  }
}

/** Stores the result of `update` and only then publishes it. Updates run one at a time. */
function updateQueue(
  storage: KeyValueStorage,
  userId: string,
  update: (changes: SaveChange[]) => SaveChange[],
): Promise<void> {
  return enqueueWrite(async () => {
    const changes = update(getQueuedChanges(userId));
    const queues = {
      ...useSaveQueueStore.getState(),
      [userId]: changes.length > 0 ? changes : undefined,
    };
    await storage.setItem(SAVE_QUEUE_KEY, JSON.stringify(queues));
    useSaveQueueStore.setState(queues, true);
  });
}

function replaceChange(changes: SaveChange[], change: SaveChange): SaveChange[] {
  return [...changes.filter(({ eventId }) => eventId !== change.eventId), change];
}

/** Queues a save, or a change of `reminder`. Rejects, changing nothing, if it cannot be stored. */
export function enqueueSave(
  storage: KeyValueStorage,
  user: Pick<User, 'id' | 'defaultReminder'>,
  event: Event,
  reminder?: ReminderChoice,
): Promise<void> {
  return updateQueue(storage, user.id, (changes) => {
    const previous = changes.find(({ eventId }) => eventId === event.id);
    // A replaced unsave never reaches the server, which would otherwise keep the old reminder.
    const fallback = previous?.type === 'unsave' ? user.defaultReminder : previous?.reminder;
    return replaceChange(changes, {
      type: 'save',
      eventId: event.id,
      event,
      reminder: reminder ?? fallback,
    });
  });
}

/** Queues an unsave. Rejects, changing nothing, if it cannot be stored. */
export function enqueueUnsave(storage: KeyValueStorage, userId: string, eventId: string) {
  return updateQueue(storage, userId, (changes) =>
    replaceChange(changes, { type: 'unsave', eventId }),
  );
}

/** Removes `change`. A newer change to the same event stays queued. */
export function dequeueChange(storage: KeyValueStorage, userId: string, change: SaveChange) {
  return updateQueue(storage, userId, (changes) => changes.filter((other) => other !== change));
}

export function clearSaveQueue(storage: KeyValueStorage, userId: string) {
  return updateQueue(storage, userId, () => []);
}
