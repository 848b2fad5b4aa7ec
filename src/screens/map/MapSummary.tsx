import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { usePins } from '../../api/pins';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { PressableCard } from '../../components/layout/Card';
import type { IconName } from '../../components/primitives/Icon';
import { IconTile } from '../../components/primitives/IconTile';
import { Text } from '../../components/primitives/Text';
import { useIsOnline } from '../../stores/connectivity';
import { hasActiveFilter, useSearchStore } from '../../stores/searchState';
import { formatDay } from '../../utils/dates';

/** The card floats over the map, so its text is capped to leave the map visible. */
const MAX_TEXT_SCALE = 1.5;

interface Summary {
  icon: IconName;
  title: string;
  hint: string;
  label?: string;
  onPress: () => void;
}

interface MapSummaryProps {
  query: ReturnType<typeof usePins>;
  onSearchCenter: () => void;
  onChangeDate: () => void;
}

function useSummary({ query, onSearchCenter, onChangeDate }: MapSummaryProps): Summary {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { today, date, filters, clearFilters } = useSearchStore();

  function createSearchSummary(title: string): Summary {
    const label = t('map.summary.searchCenter', { title });
    const hint = t('map.summary.tapHint');
    return { icon: 'hand-left-outline', title, hint, label, onPress: onSearchCenter };
  }

  if (!query.data) {
    if (!isOnline) {
      const title = t('common.offline.notDownloadedTitle');
      const hint = t('map.summary.offlineHint');
      return { icon: 'cloud-offline-outline', title, hint, onPress: onSearchCenter };
    }
    if (query.error) {
      const title = t('common.loadFailed');
      const hint = t('map.summary.retryHint');
      return { icon: 'refresh-outline', title, hint, onPress: () => void query.refetch() };
    }
    return createSearchSummary(t('map.summary.loading'));
  }

  const count = query.data.reduce((total, pin) => total + pin.eventCount, 0);
  const title =
    date === today
      ? t('map.summary.today', { count })
      : t('map.summary.onDate', { count, date: formatDay(date, today) });
  if (count > 0) {
    return createSearchSummary(title);
  }
  return hasActiveFilter(filters)
    ? {
        icon: 'funnel-outline',
        title,
        hint: t('map.summary.clearFiltersHint'),
        onPress: clearFilters,
      }
    : {
        icon: 'calendar-outline',
        title,
        hint: t('map.summary.otherDateHint'),
        onPress: onChangeDate,
      };
}

/** Says how much is on, or why there are no pins. Pressing it takes the next useful step. */
export function MapSummary(props: MapSummaryProps) {
  const { icon, title, hint, label, onPress } = useSummary(props);
  useAnnouncement(props.query.error && !props.query.data ? title : undefined);
  return (
    <PressableCard aria-label={label} onPress={onPress}>
      <IconTile icon={icon} tone="warning" size="md" />
      <View style={styles.text}>
        <Text variant="rowTitle" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="meta" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {hint}
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
