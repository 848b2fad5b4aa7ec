import { FlatList } from 'react-native';

import { useSectionEvents } from '../../api/listings';
import { PullToRefresh } from '../../components/feedback/PullToRefresh';
import { QueryFallback, QueryView } from '../../components/feedback/QueryView';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { usePageStyle } from '../../components/layout/usePageStyle';
import { EventRow } from '../../components/listings/EventRow';
import type { ScreenProps } from '../../navigation/types';

import { NoListings } from './NoListings';
import { ScopeBar } from './ScopeBar';
import { useListingCriteria } from './listingScope';
import { useSectionTitle } from './useSectionTitle';

/** "See all": every event of one section, a page at a time. */
export function ListingSectionScreen({ route }: ScreenProps<'ListingSection'>) {
  const { section } = route.params;
  const pageStyle = usePageStyle();
  const title = useSectionTitle(section);
  const criteria = useListingCriteria();
  const query = useSectionEvents(section, criteria);
  const { error, fetchNextPage, hasNextPage, isFetching } = query;

  return (
    <Screen header={<AppBar title={title} />} updatedAt={query.dataUpdatedAt}>
      <ScopeBar />
      <QueryView query={query}>
        {(events) => (
          <FlatList
            key={JSON.stringify(criteria)}
            data={events}
            renderItem={({ item }) => <EventRow event={item} />}
            contentContainerStyle={pageStyle}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
            ListEmptyComponent={<NoListings />}
            ListFooterComponent={
              hasNextPage ? (
                <QueryFallback
                  query={{ data: undefined, error, refetch: fetchNextPage }}
                  skeleton={<ListSkeleton rowCount={1} />}
                />
              ) : null
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
