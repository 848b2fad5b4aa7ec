import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from '../../stores/connectivity';
import { isTransientError } from '../errors';

import type { OfflineCopy } from './offlineCopy';
import { useOfflineCopyStore } from './offlineCopyStore';

/**
 * Answers `query` from the offline copy until it has a response, and while the phone is offline
 * with nothing newer. `select` must be memoised, and returns undefined for what the copy does not
 * hold. `isTimeDependent` marks a response that goes out of date by the minute, so that offline the
 * copy's answer is always the newer.
 */
export function useOfflineFallback<Data>(
  query: UseQueryResult<Data>,
  select: (copy: OfflineCopy) => Data | undefined,
  isTimeDependent = false,
) {
  const { data, error, dataUpdatedAt, isPlaceholderData, refetch } = query;
  const { copy, checkedAt } = useOfflineCopyStore();
  const isOnline = useIsOnline();
  const isRefused = error !== null && !isTransientError(error);
  const isCopyNewer = isTimeDependent || checkedAt > dataUpdatedAt;
  const isCopyPreferred = data === undefined || (!isOnline && isCopyNewer);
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
