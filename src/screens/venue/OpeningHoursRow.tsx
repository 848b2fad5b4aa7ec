import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpeningHours, Venue } from '../../api/types';
import { Text } from '../../components/primitives/Text';
import { DisclosureRow } from '../../components/rows/DisclosureRow';
import { useSearchStore } from '../../stores/searchState';
import { spacing } from '../../styles/theme';
import {
  formatPeriods,
  listHoursExceptions,
  listWeeklyHours,
  type TimetableLine,
} from '../../utils/openingHours';

function Timetable({ lines }: { lines: TimetableLine[] }) {
  return lines.map(({ days, times }) => (
    <View key={days} accessible style={styles.line}>
      <Text color="textSecondary">{days}</Text>
      <Text>{times}</Text>
    </View>
  ));
}

interface OpeningHoursRowProps {
  venue: Pick<Venue, 'hours' | 'openingNotes'>;
  openingHours: OpeningHours;
}

/** Today's hours and the opening notes, which expand to the week and its dated exceptions. */
export function OpeningHoursRow({ venue, openingHours }: OpeningHoursRowProps) {
  const { t } = useTranslation();
  const today = useSearchStore((state) => state.today);
  const exceptions = listHoursExceptions(openingHours, today);
  const title =
    venue.hours?.date === today
      ? t('venue.todayHours', { times: formatPeriods(venue.hours.periods) })
      : t('venue.openingHours');
  return (
    <DisclosureRow icon="time-outline" title={title} subtitle={venue.openingNotes}>
      <Timetable lines={listWeeklyHours(openingHours)} />
      {exceptions.length > 0 && <Text variant="label">{t('venue.specialDates')}</Text>}
      <Timetable lines={exceptions} />
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
