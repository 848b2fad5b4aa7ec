import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { useNearbyVenues } from '../../api/nearbyVenues';
import { Chip } from '../../components/controls/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useIsOnline } from '../../stores/connectivity';
import {
  DEFAULT_RADIUS_KM,
  hasActiveFilter,
  useSearchStore,
  WIDE_RADIUS_KM,
} from '../../stores/searchState';
import { CENTRAL_LONDON } from '../../utils/mapRegion';
import { joinDetails } from '../../utils/text';

import { VenueSheet, type SheetLayout } from './VenueSheet';

interface NoVenuesProps {
  insideCoverage: boolean;
  onChangeDate: () => void;
}

function NoVenues({ insideCoverage, onChangeDate }: NoVenuesProps) {
  const { t } = useTranslation();
  const { filters, radiusKm, clearFilters, searchAround, setRadius } = useSearchStore();
  const actions = [
    !insideCoverage && {
      label: t('map.list.goToLondon'),
      onPress: () => searchAround(CENTRAL_LONDON, 'pin'),
    },
    insideCoverage &&
      hasActiveFilter(filters) && { label: t('map.list.clearFilters'), onPress: clearFilters },
    radiusKm < WIDE_RADIUS_KM && {
      label: t('map.list.widerArea'),
      onPress: () => setRadius(WIDE_RADIUS_KM),
    },
    insideCoverage && { label: t('map.list.changeDate'), onPress: onChangeDate },
  ].filter((action) => action !== false);
  return (
    <EmptyState
      message={t(insideCoverage ? 'map.list.empty' : 'map.list.outsideCoverage')}
      action={actions[0]}
      secondaryAction={actions[1]}
    />
  );
}

/** The states of `QueryFallback` without its illustration, which would fill the collapsed sheet. */
function PendingVenues({ query }: Pick<NearbySheetProps, 'query'>) {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        title={t('common.offline.notDownloadedTitle')}
        message={t('common.offline.notDownloadedMessage')}
      />
    );
  }
  if (query.error) {
    const action = { label: t('common.retry'), onPress: () => query.refetch() };
    return <EmptyState message={getErrorMessage(query.error)} action={action} />;
  }
  return <ListSkeleton leading="tile" rowCount={3} />;
}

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
  const title = count > 0 ? t('map.list.count', { count }) : t('map.list.title');
  useAnnouncement(data && t('map.list.count', { count }));

  return (
    <VenueSheet
      title={title}
      subtitle={joinDetails([
        postcode ? t('map.list.withinOf', { radius, postcode }) : t('map.list.within', { radius }),
        count > 1 && t('map.list.nearestFirst'),
      ])}
      action={count > 0 && <RadiusChip />}
      venues={data?.venues}
      isFromUser={origin === 'user'}
      fallback={
        data ? (
          <NoVenues insideCoverage={data.insideCoverage} onChangeDate={onChangeDate} />
        ) : (
          <PendingVenues query={query} />
        )
      }
      layout={layout}
      onClose={clearCenter}
    />
  );
}
