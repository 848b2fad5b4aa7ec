import type { VenueCategory } from '../../../api/types';
import { CATEGORY_ICONS } from '../../../components/listings/categoryIcons';
import { i18n } from '../../../i18n';

export function listCategoryOptions() {
  return (Object.keys(CATEGORY_ICONS) as VenueCategory[]).map((value) => ({
    value,
    label: i18n.t(`catalog.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
