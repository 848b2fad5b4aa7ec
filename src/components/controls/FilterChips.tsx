import { useTranslation } from 'react-i18next';

import { useSearchStore } from '../../stores/searchState';

import { Chip } from './Chip';

const FILTER_NAMES = ['free', 'open', 'stepFree'] as const;

/** The Free, Open and Step-free toggles of the search state, for use inside a `ChipRow`. */
export function FilterChips() {
  const { t } = useTranslation();
  const filters = useSearchStore((state) => state.filters);
  const toggleFilter = useSearchStore((state) => state.toggleFilter);
  return FILTER_NAMES.map((name) => (
    <Chip
      key={name}
      role="checkbox"
      label={t(`common.filters.${name}`)}
      icon={filters[name] ? 'checkmark' : undefined}
      selected={filters[name]}
      onPress={() => toggleFilter(name)}
    />
  ));
}
