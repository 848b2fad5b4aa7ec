import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { PullToRefresh } from '../feedback/PullToRefresh';
import { getVisibleData, QueryFallback } from '../feedback/QueryView';
import { ListSkeleton } from '../feedback/Skeleton';
import { usePageStyle } from '../layout/usePageStyle';

interface PagedListProps<Item extends { id: string }> {
  /** Its `data` is the items of every loaded page. */
  list: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeletonLeading?: 'thumbnail' | 'tile';
}

/** A virtualised list that loads its next page near the end, with every state of its query. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  emptyState,
  skeletonLeading,
}: PagedListProps<Item>) {
  const pageStyle = usePageStyle();
  // The previous filter's items are not the result of a request that cannot be sent.
  const items = list.isPlaceholderData && list.isPaused ? undefined : getVisibleData(list);
  const nextPageError = list.isFetchNextPageError ? list.error : null;

  async function loadNextPage() {
    const { data, isSuccess } = await list.fetchNextPage({ cancelRefetch: false });
    // During a refetch that call only waits, and FlatList reports the same end only once.
    if (isSuccess && data.length === items?.length)
      await list.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      contentContainerStyle={pageStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={list.refetch} />}
      onEndReached={list.hasNextPage && !nextPageError ? loadNextPage : undefined}
      ListEmptyComponent={
        items && !list.isPlaceholderData ? (
          emptyState
        ) : (
          <QueryFallback query={list} skeleton={<ListSkeleton leading={skeletonLeading} />} />
        )
      }
      ListFooterComponent={
        items && list.hasNextPage ? (
          <QueryFallback
            query={{ data: undefined, error: nextPageError, refetch: loadNextPage }}
            skeleton={<ListSkeleton rowCount={1} leading={skeletonLeading} />}
          />
        ) : null
      }
    />
  );
}
