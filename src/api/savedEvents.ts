import { queryOptions, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useQueuedChanges, type SaveChange } from '../stores/saveQueue';
import { useSessionStore } from '../stores/session';

import { useApi } from './ApiContext';
import { readData, type ApiClient } from './client';
import { getMemberKey } from './queryClient';
import type { Event, ReminderChoice, SavedEvent } from './types';

/** The server's saved events, by event id. */
export type SavedEventIndex = Record<string, SavedEvent>;

/** A save that the server has yet to confirm, so its reminders have no state. */
type QueuedSave = Pick<SavedEvent, 'event' | 'reminder'>;

/** A saved event as the member sees it. */
export type SavedItem = SavedEvent | QueuedSave;

export function isConfirmed(item: SavedItem): item is SavedEvent {
  return 'createdAt' in item;
}

export function getSavedEventsKey(userId: string | undefined) {
  return [...getMemberKey(userId), 'saved'] as const;
}

export async function fetchSavedEvents(api: ApiClient, signal?: AbortSignal) {
  const { items } = await readData(api.GET('/saved', { signal }));
  return Object.fromEntries(items.map((item) => [item.event.id, item])) as SavedEventIndex;
}

export function getSavedEventsOptions(api: ApiClient, userId: string | undefined) {
  return queryOptions({
    queryKey: getSavedEventsKey(userId),
    queryFn: ({ signal }) => fetchSavedEvents(api, signal),
    enabled: userId !== undefined,
    staleTime: 0,
    // `savedEventStorage` stores this query outside the bounded cache.
    meta: { persistence: 'none' },
  });
}

function applyChange(
  confirmed: SavedEvent | undefined,
  change: SaveChange | undefined,
  defaultReminder: ReminderChoice,
): SavedItem | undefined {
  if (!change) return confirmed;
  if (change.type === 'unsave') return undefined;
  return {
    event: confirmed?.event ?? change.event,
    reminder: change.reminder ?? confirmed?.reminder ?? defaultReminder,
  };
}

/** Returns the server's saved events with the queued `changes` applied, in no particular order. */
export function overlayChanges(
  index: SavedEventIndex,
  changes: SaveChange[],
  defaultReminder: ReminderChoice,
): SavedItem[] {
  const items: Record<string, SavedItem | undefined> = { ...index };
  for (const change of changes) {
    items[change.eventId] = applyChange(index[change.eventId], change, defaultReminder);
  }
  return Object.values(items).filter((item) => item !== undefined);
}

function useSavedEventsOptions() {
  const userId = useSessionStore((state) => state.user?.id);
  return getSavedEventsOptions(useApi(), userId);
}

function useDefaultReminder(): ReminderChoice {
  return useSessionStore((state) => state.user?.defaultReminder ?? 'none');
}

/** Returns the member's saved events. Until `query` has data, `items` holds queued saves only. */
export function useSavedItems() {
  const query = useQuery(useSavedEventsOptions());
  const changes = useQueuedChanges((queuedChanges) => queuedChanges);
  const defaultReminder = useDefaultReminder();
  const items = useMemo(
    () => overlayChanges(query.data ?? {}, changes, defaultReminder),
    [query.data, changes, defaultReminder],
  );
  return { query, items, changeCount: changes.length };
}

/**
 * Returns one saved event with its full details, or undefined when it is not saved. It sends no
 * request, and renders again only when that event changes.
 */
export function useSavedItem(eventId: Event['id']): SavedItem | undefined {
  const { data: confirmed } = useQuery({
    ...useSavedEventsOptions(),
    enabled: false,
    select: (index): SavedEvent | undefined => index[eventId],
  });
  const change = useQueuedChanges((changes) => changes.find((other) => other.eventId === eventId));
  const defaultReminder = useDefaultReminder();
  return useMemo(
    () => applyChange(confirmed, change, defaultReminder),
    [confirmed, change, defaultReminder],
  );
}
