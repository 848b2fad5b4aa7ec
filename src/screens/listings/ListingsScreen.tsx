import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getSectionPage,
  useListings,
  type Listings,
  type ListingSection,
} from '../../api/listings';
import { QueryFallback } from '../../components/feedback/QueryView';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollPage } from '../../components/layout/ScrollPage';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { TabAppBar } from '../../components/layout/TabAppBar';
import { EventRow } from '../../components/listings/EventRow';
import { radii, spacing } from '../../styles/theme';

import { CAROUSEL_COVER_HEIGHT, EventCarousel } from './EventCarousel';
import { NoListings } from './NoListings';
import { ScopeBar } from './ScopeBar';
import { useListingCriteria } from './listingScope';
import { useSectionTitle } from './useSectionTitle';

const SECTIONS: ListingSection[] = ['endingSoon', 'tonight', 'opening', 'sites', 'all'];
const CAROUSEL_SECTIONS: ListingSection[] = ['endingSoon', 'opening'];
const PREVIEW_ROW_COUNT = 3;

const skeleton = (
  <>
    <Skeleton>
      <SkeletonBlock width="40%" height={spacing.xl} />
      <SkeletonBlock height={CAROUSEL_COVER_HEIGHT} radius={radii.card} />
    </Skeleton>
    <ListSkeleton rowCount={PREVIEW_ROW_COUNT} />
  </>
);

function SectionPreview({ listings, section }: { listings: Listings; section: ListingSection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useSectionTitle(section);
  const { items } = getSectionPage(listings, section);
  const rows = section === 'all' ? items : items.slice(0, PREVIEW_ROW_COUNT);
  return (
    <>
      <SectionHeader
        title={title}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('ListingSection', { section }),
        }}
      />
      {CAROUSEL_SECTIONS.includes(section) ? (
        <EventCarousel events={items} />
      ) : (
        rows.map((event) => <EventRow key={event.id} event={event} />)
      )}
    </>
  );
}

function SectionPreviews({ listings }: { listings: Listings }) {
  const sections = SECTIONS.filter((section) => getSectionPage(listings, section).items.length > 0);
  if (sections.length === 0) return <NoListings />;
  return sections.map((section) => (
    <SectionPreview key={section} listings={listings} section={section} />
  ));
}

/** The What's on tab: the start of each section that has something in it. */
export function ListingsScreen() {
  const { t } = useTranslation();
  const criteria = useListingCriteria();
  const query = useListings(criteria);
  return (
    <Screen header={<TabAppBar title={t('map.tabs.Listings')} />} updatedAt={query.dataUpdatedAt}>
      <ScopeBar />
      {/* The key returns the page to the top when the criteria change. */}
      <ScrollPage
        key={JSON.stringify(criteria)}
        onRefresh={query.refetch}
        contentContainerStyle={{ paddingTop: 0 }}
      >
        {query.data ? (
          <SectionPreviews listings={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollPage>
    </Screen>
  );
}
