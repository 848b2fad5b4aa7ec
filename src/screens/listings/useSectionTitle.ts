import { useTranslation } from 'react-i18next';

import type { ListingSection } from '../../api/listings';
import { useSearchStore } from '../../stores/searchState';

import { useListingCriteria } from './listingScope';

/** Returns a section's title. "Tonight" and "this week" are said only when the range starts today. */
export function useSectionTitle(section: ListingSection): string {
  const { t } = useTranslation();
  const today = useSearchStore((state) => state.today);
  const { from, to } = useListingCriteria();
  if (section === 'tonight' && to !== today) return t('listings.sections.evening');
  if (section === 'opening' && from !== today) return t('listings.sections.openingLater');
  return t(`listings.sections.${section}`);
}
