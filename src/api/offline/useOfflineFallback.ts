import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '../../stores/connectivity';
import { isOfflineError } from '../errors';

import type { OfflineCopy } from './offlineCopy';
import { useOfflineCopyStore } from './offlineCopyStore';

/**
 * Answers `query` from the offline copy while its first response is pending, and while the phone
 * is offline with nothing newer. `select` must be memoised, and returns undefined for what the copy
 * does not hold.
 */
export function useOfflineFallback<Data>(
  query: UseQueryResult<Data>,
  select: (copy: OfflineCopy) => Data | undefined,
) {
  const { data, error, dataUpdatedAt, isPlaceholderData, refetch } = query;
  const { copy, checkedAt } = useOfflineCopyStore();
  const isOnline = useIsOnline();
  const isRefused = error !== null && !isOfflineError(error);
  const isCopyPreferred = data === undefined || (!isOnline && checkedAt > dataUpdatedAt);
  const usableCopy = isCopyPreferred && !isRefused ? copy : undefined;
  const copyData = useMemo(() => usableCopy && select(usableCopy), [usableCopy, select]);
  const isFromOfflineCopy = copyData !== undefined;
  return {
    data: copyData ?? data,
    dataUpdatedAt: isFromOfflineCopy ? checkedAt : dataUpdatedAt,
    error,
    isFromOfflineCopy,
    isPlaceholderData,
    refetch,
  };
}
