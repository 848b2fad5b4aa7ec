import { useTranslation } from 'react-i18next';

import type { VenueDetail } from '../../api/types';
import { useCachedVenue, useVenue } from '../../api/venueDetail';
import { Notice } from '../../components/feedback/Notice';
import { getVisibleData } from '../../components/feedback/QueryView';
import { DetailFallback } from '../../components/layout/DetailFallback';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { TagList } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { useLondonNow } from '../../components/useLondonNow';
import type { ScreenProps } from '../../navigation/types';
import { useSearchStore } from '../../stores/searchState';
import { getHoursStatus } from '../../utils/openingHours';

import { SearchDateHeader } from './SearchDateHeader';
import { VenueFacts } from './VenueFacts';
import { useEventTabs } from './useEventTabs';

/** A longer description goes below the events, so that it does not push them out of view. */
const MAX_INTRODUCTION_LENGTH = 200;

interface VenueContentProps {
  venue: VenueDetail;
  query: ReturnType<typeof useVenue>;
  searchDate: string;
}

function VenueContent({ venue, query, searchDate }: VenueContentProps) {
  const { t } = useTranslation();
  const now = useLondonNow();
  const eventTabs = useEventTabs(venue, query);
  const tags = [
    { label: t(`catalog.categories.${venue.category}`), tone: venue.category },
    venue.archived ? undefined : getHoursStatus(venue.hours, now),
  ].filter((tag) => tag !== undefined);
  const isDescriptionLong = venue.description.length > MAX_INTRODUCTION_LENGTH;
  const description = venue.description !== '' && (
    <Text selectable color="textSecondary">
      {venue.description}
    </Text>
  );

  const isLaterDate = searchDate !== now.date;
  const sections = [
    isLaterDate && {
      key: 'searchDate',
      header: <SearchDateHeader venue={venue} date={searchDate} />,
      data: venue.searchDateEvents,
    },
    {
      key: 'tabs',
      header: (
        <>
          {isLaterDate && <SectionHeader title={t('venue.allListings')} />}
          {eventTabs.tabBar}
        </>
      ),
      data: eventTabs.events,
    },
  ].filter((section) => section !== false);

  return (
    <DetailScreen
      title={venue.name}
      picture={venue}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      sections={venue.archived ? [] : sections}
      listFooter={
        <>
          {!venue.archived && eventTabs.notice}
          {isDescriptionLong && <SectionHeader title={t('venue.about')} />}
          {isDescriptionLong && description}
        </>
      }
    >
      <TagList tags={tags} />
      <Text variant="display">{venue.name}</Text>
      {!isDescriptionLong && description}
      {venue.archived && <Notice tone="warning" message={t('venue.archived')} />}
      <VenueFacts venue={venue} />
    </DetailScreen>
  );
}

export function VenueScreen({ route }: ScreenProps<'Venue'>) {
  const { t } = useTranslation();
  const { venueId } = route.params;
  const searchDate = useSearchStore((state) => state.date);
  const query = useVenue(venueId, searchDate);
  const cachedVenue = useCachedVenue(venueId);
  const venue = getVisibleData(query);
  if (!venue) return <DetailFallback title={cachedVenue?.name ?? t('venue.title')} query={query} />;
  return <VenueContent venue={venue} query={query} searchDate={searchDate} />;
}
