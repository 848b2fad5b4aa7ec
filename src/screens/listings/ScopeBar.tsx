import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipRow';
import { FilterChips } from '../../components/controls/FilterChips';
import { useSearchStore } from '../../stores/searchState';
import { spacing } from '../../styles/theme';
import { formatDay } from '../../utils/dates';

import { RANGE_NAMES } from './dateRanges';
import { useListingScopeStore } from './listingScope';

function RangeChips() {
  const { t } = useTranslation();
  const { today, date } = useSearchStore();
  const { rangeName, setRangeName } = useListingScopeStore();
  const searchDateLabel = date === today ? t('common.today') : formatDay(date, today);
  return RANGE_NAMES.map((name) => (
    <Chip
      key={name}
      role="radio"
      label={name === 'searchDate' ? searchDateLabel : t(`listings.ranges.${name}`)}
      selected={name === rangeName}
      onPress={() => setRangeName(name)}
    />
  ));
}

function NearbyChip() {
  const { t } = useTranslation();
  const { center, origin, postcode = '' } = useSearchStore();
  const { isNearby, setIsNearby } = useListingScopeStore();
  if (!center) return null;
  return (
    <Chip
      role="checkbox"
      icon={isNearby ? 'checkmark' : 'location-outline'}
      label={t(`listings.nearby.${origin}`, { postcode })}
      selected={isNearby}
      onPress={() => setIsNearby(!isNearby)}
    />
  );
}

/** The range, the filters and the area. It stays in view while the listings scroll. */
export function ScopeBar() {
  return (
    <View style={styles.bar}>
      <ChipRow>
        <RangeChips />
      </ChipRow>
      <ChipRow>
        <FilterChips />
        <NearbyChip />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: spacing.sm, paddingBottom: spacing.xs } });
