import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { EditorList } from '../../../api/editor';
import { getErrorMessage } from '../../../api/errors';
import { Notice } from '../../../components/feedback/Notice';
import { PullToRefresh } from '../../../components/feedback/PullToRefresh';
import { getVisibleData, QueryFallback } from '../../../components/feedback/QueryView';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { usePageStyle } from '../../../components/layout/usePageStyle';

interface PagedListProps<Item extends { id: string }> {
  list: EditorList<Item>;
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
  const { t } = useTranslation();
  const pageStyle = usePageStyle();
  // The previous filter's items must not pass for the answer to a request that cannot be sent.
  const items = list.isPlaceholderData && list.isPaused ? undefined : getVisibleData(list);
  const skeleton = <ListSkeleton leading={skeletonLeading} />;

  function renderFooter() {
    if (items && list.isFetchNextPageError) {
      const retry = { label: t('common.retry'), onPress: () => void list.fetchNextPage() };
      return <Notice tone="error" message={getErrorMessage(list.error)} action={retry} />;
    }
    return items && list.hasNextPage && !list.isPaused ? (
      <ListSkeleton rowCount={1} leading={skeletonLeading} />
    ) : null;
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
      onEndReached={() => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={
        items && !list.isPlaceholderData ? (
          emptyState
        ) : (
          <QueryFallback query={list} skeleton={skeleton} />
        )
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
