import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { useNearbyVenues } from '../../api/nearbyVenues';
import { Chip } from '../../components/controls/Chip';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { DEFAULT_RADIUS_KM, useSearchStore, WIDE_RADIUS_KM } from '../../stores/searchState';
import { joinDetails } from '../../utils/text';

import { NearbyFallback } from './NearbyFallback';
import { VenueSheet, type SheetLayout } from './VenueSheet';

/** In a narrower window the header's text is shortened, to fit beside the radius chip. */
const MIN_FULL_HEADER_WIDTH = 390;

function RadiusChip() {
  const { t } = useTranslation();
  const isWide = useSearchStore((state) => state.radiusKm === WIDE_RADIUS_KM);
  const setRadius = useSearchStore((state) => state.setRadius);
  return (
    <Chip
      icon={isWide ? 'contract-outline' : 'expand-outline'}
      label={t(isWide ? 'map.list.smallerArea' : 'map.list.widerArea')}
      onPress={() => setRadius(isWide ? DEFAULT_RADIUS_KM : WIDE_RADIUS_KM)}
    />
  );
}

interface NearbySheetProps {
  query: ReturnType<typeof useNearbyVenues>;
  layout: SheetLayout;
  onChangeDate: () => void;
}

/** The Venue list: what is on within the radius of the search centre. */
export function NearbySheet({ query, layout, onChangeDate }: NearbySheetProps) {
  const { t } = useTranslation();
  const { origin, postcode, radiusKm: radius, clearCenter } = useSearchStore();
  const { data } = query;
  const count = data?.venues.length ?? 0;
  const isNarrow = useWindowDimensions().width < MIN_FULL_HEADER_WIDTH;
  const countLabel = t(isNarrow ? 'map.list.shortCount' : 'map.list.count', { count });
  useAnnouncement(data && t('map.list.count', { count }));

  return (
    <VenueSheet
      // A postcode search opens a new, collapsed sheet, so that the map shows the postcode.
      key={postcode}
      title={count > 0 ? countLabel : t('map.list.title')}
      subtitle={joinDetails([
        postcode ? t('map.list.withinOf', { radius, postcode }) : t('map.list.within', { radius }),
        count > 1 && !isNarrow && !postcode && t('map.list.nearestFirst'),
      ])}
      action={count > 0 && <RadiusChip />}
      venues={data?.venues}
      isFromUser={origin === 'user'}
      fallback={<NearbyFallback query={query} onChangeDate={onChangeDate} />}
      layout={layout}
      onClose={clearCenter}
    />
  );
}
