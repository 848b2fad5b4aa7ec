import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { hasActiveFilter, useSearchStore } from '../../stores/searchState';

import { useListingScopeStore } from './listingScope';

/** The empty state, with the ways in which the current choices can be widened. */
export function NoListings() {
  const { t } = useTranslation();
  const { center, filters, clearFilters } = useSearchStore();
  const { rangeName, isNearby, setRangeName, setIsNearby } = useListingScopeStore();
  const isFiltered = hasActiveFilter(filters);
  const [action, secondaryAction] = [
    isFiltered && { label: t('map.list.clearFilters'), onPress: clearFilters },
    isNearby &&
      center !== null && { label: t('listings.allLondon'), onPress: () => setIsNearby(false) },
    rangeName !== 'week' && { label: t('listings.wholeWeek'), onPress: () => setRangeName('week') },
  ].filter((candidate) => candidate !== false);
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('listings.emptyTitle')}
      message={t(isFiltered ? 'listings.emptyFiltered' : 'listings.empty')}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
}
