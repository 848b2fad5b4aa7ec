import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { usePostcode, type useCatalogSearch } from '../../api/search';
import type { Event, Postcode, VenueSummary } from '../../api/types';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryFallback } from '../../components/feedback/QueryView';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { usePageStyle } from '../../components/layout/usePageStyle';
import { SeriesRow } from '../../components/listings/SeriesRow';
import { VenueRow } from '../../components/listings/VenueRow';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { parsePostcodeOrDistrict } from '../../utils/postcode';

const skeleton = <ListSkeleton leading="tile" />;

interface SearchResultsProps {
  text: string;
  catalogQuery: ReturnType<typeof useCatalogSearch>;
  onOpenListing: () => void;
  onOpenPostcode: (postcode: Postcode) => void;
}

/** Matches `text` as a postcode and as a name, since it can be both: "O2", "EC1". */
export function SearchResults({
  text,
  catalogQuery,
  onOpenListing,
  onOpenPostcode,
}: SearchResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageStyle = usePageStyle();
  const code = parsePostcodeOrDistrict(text);
  const postcodeQuery = usePostcode(code);
  const postcode = postcodeQuery.data;
  const { venues = [], events = [] } = catalogQuery.data ?? {};
  const sections = [
    { key: 'venues' as const, data: venues },
    { key: 'events' as const, data: events },
  ].filter(({ data }) => data.length > 0);

  function renderFallback() {
    if (code && postcode === undefined) {
      return <QueryFallback query={postcodeQuery} skeleton={skeleton} />;
    }
    if (!catalogQuery.data || catalogQuery.isPlaceholderData) {
      return <QueryFallback query={catalogQuery} skeleton={skeleton} />;
    }
    return (
      <EmptyState
        icon="trail-sign-outline"
        title={t('search.notFoundTitle')}
        message={t('search.notFoundMessage', { text })}
        secondaryAction={{
          label: t('search.suggestVenue'),
          onPress: () => navigation.navigate('About', { missingVenueName: text }),
        }}
      />
    );
  }

  return (
    <SectionList<VenueSummary | Event, { key: 'venues' | 'events' }>
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => <SectionHeader title={t(`search.${section.key}`)} />}
      renderItem={({ item }) =>
        'venue' in item ? (
          <SeriesRow event={item} onOpen={onOpenListing} />
        ) : (
          <VenueRow venue={item} onOpen={onOpenListing} />
        )
      }
      ListHeaderComponent={
        postcode && (
          <RowGroup>
            <Row
              icon="map-outline"
              title={postcode.postcode}
              subtitle={t('search.showOnMap')}
              onPress={() => onOpenPostcode(postcode)}
            />
          </RowGroup>
        )
      }
      ListEmptyComponent={postcode ? null : renderFallback()}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={pageStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
