import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { useNearbyVenues } from '../../api/nearbyVenues';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { useIsOnline } from '../../stores/connectivity';
import { hasActiveFilter, useSearchStore, WIDE_RADIUS_KM } from '../../stores/searchState';
import { CENTRAL_LONDON } from '../../utils/mapRegion';

import { SheetMessage } from './SheetMessage';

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
    <SheetMessage
      icon={insideCoverage ? 'calendar-outline' : 'trail-sign-outline'}
      message={t(insideCoverage ? 'map.list.empty' : 'map.list.outsideCoverage')}
      actions={actions.slice(0, 2)}
    />
  );
}

function FailedSearch({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  useAnnouncement(message);
  const actions = [{ label: t('common.retry'), onPress: onRetry }];
  return <SheetMessage icon="rainy-outline" message={message} actions={actions} />;
}

interface NearbyFallbackProps {
  query: ReturnType<typeof useNearbyVenues>;
  onChangeDate: () => void;
}

/** What the Venue list shows without rows: its empty, offline, error or loading state. */
export function NearbyFallback({ query, onChangeDate }: NearbyFallbackProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data) {
    return <NoVenues insideCoverage={query.data.insideCoverage} onChangeDate={onChangeDate} />;
  }
  if (!isOnline) {
    return (
      <SheetMessage
        icon="cloud-offline-outline"
        title={t('common.offline.notDownloadedTitle')}
        message={t('common.offline.notDownloadedMessage')}
      />
    );
  }
  if (query.error) return <FailedSearch error={query.error} onRetry={() => query.refetch()} />;
  return <ListSkeleton leading="tile" rowCount={3} />;
}
