import type { QueryClient } from '@tanstack/react-query';

import { useOfflineCopyStore } from './offline/offlineCopyStore';
import { isEditorKey } from './queryClient';

function findInData(data: unknown, id: string, fieldName: string): object | undefined {
  if (typeof data !== 'object' || data === null) return undefined;
  if ('id' in data && data.id === id && fieldName in data) return data;
  for (const value of Object.values(data)) {
    const record = findInData(value, id, fieldName);
    if (record) return record;
  }
  return undefined;
}

/**
 * Finds the newest cached copy of a record, at any depth in any response except an editor's.
 * `fieldName` names a field that tells `Record` from smaller forms with the same `id`.
 */
export function findCachedRecord<Record>(
  queryClient: QueryClient,
  id: string,
  fieldName: keyof Record & string,
): { record: Record; updatedAt: number } | undefined {
  const states = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey }) => !isEditorKey(queryKey) })
    .map(({ state }) => state)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt);
  for (const { data, dataUpdatedAt } of states) {
    const record = findInData(data, id, fieldName);
    if (record) return { record: record as Record, updatedAt: dataUpdatedAt };
  }
  return undefined;
}

/** Refreshes the lists and the offline copy that hold a venue or event that has been withdrawn. */
export function invalidateCopiesOf(queryClient: QueryClient, id: string) {
  void queryClient.invalidateQueries({
    // Skipping the caller, which is fetching, and event details, which call this, prevents a cycle.
    fetchStatus: 'idle',
    predicate: ({ queryKey, state }) =>
      queryKey[0] !== 'events' &&
      !isEditorKey(queryKey) &&
      findInData(state.data, id, 'id') !== undefined,
  });
  const { copy } = useOfflineCopyStore.getState();
  const hasId = (record: { id: string }) => record.id === id;
  if (copy?.events.some(hasId) || copy?.venues.some(hasId)) {
    useOfflineCopyStore.setState({ isOutdated: true });
  }
}
