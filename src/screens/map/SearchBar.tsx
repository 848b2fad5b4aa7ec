import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Chip } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipRow';
import { FilterChips } from '../../components/controls/FilterChips';
import { useSearchStore } from '../../stores/searchState';
import { spacing } from '../../styles/theme';
import { formatDay } from '../../utils/dates';

import { SearchOptionSelector } from './SearchOptionSelector';

interface SearchBarProps extends Pick<ViewProps, 'onLayout'> {
  onDatePress: () => void;
}

/** The date, the search option and the filters, over the top of the map. */
export function SearchBar({ onDatePress, onLayout }: SearchBarProps) {
  const { t } = useTranslation();
  const today = useSearchStore((state) => state.today);
  const date = useSearchStore((state) => state.date);
  const day = formatDay(date, today);
  const dateLabel = date === today ? t('map.date.today', { date: day }) : day;
  return (
    <View style={styles.bar} onLayout={onLayout}>
      <ChipRow>
        <Chip
          icon="calendar-outline"
          trailingIcon="chevron-down"
          label={dateLabel}
          aria-label={t('map.date.label', { date: dateLabel })}
          onPress={onDatePress}
        />
        <SearchOptionSelector />
      </ChipRow>
      <ChipRow>
        <FilterChips />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
});
