import { useSectionEvents } from '../../api/listings';
import { AppBar } from '../../components/layout/AppBar';
import { Screen } from '../../components/layout/Screen';
import { EventRow } from '../../components/listings/EventRow';
import { PagedList } from '../../components/listings/PagedList';
import type { ScreenProps } from '../../navigation/types';

import { NoListings } from './NoListings';
import { ScopeBar } from './ScopeBar';
import { useListingCriteria } from './listingScope';
import { useSectionTitle } from './useSectionTitle';

/** "See all": every event of one section, a page at a time. */
export function ListingSectionScreen({ route }: ScreenProps<'ListingSection'>) {
  const { section } = route.params;
  const title = useSectionTitle(section);
  const criteria = useListingCriteria();
  const list = useSectionEvents(section, criteria);

  return (
    <Screen header={<AppBar title={title} />} updatedAt={list.dataUpdatedAt}>
      <ScopeBar />
      <PagedList
        key={JSON.stringify(criteria)}
        list={list}
        renderItem={(event) => <EventRow event={event} />}
        emptyState={<NoListings />}
      />
    </Screen>
  );
}
