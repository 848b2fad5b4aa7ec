import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../styles/theme';
import { formatRelativeDay } from '../../utils/dates';
import { formatOccurrence } from '../../utils/eventLabels';
import { Chip } from '../controls/Chip';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useLondonNow } from '../useLondonNow';

import { EventRow, type EventRowProps } from './EventRow';

/** A date shows its time only when that differs from the time in the row above. */
function LaterDates({ event, onOpen }: Pick<EventRowProps, 'event' | 'onOpen'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useLondonNow().date;
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, startTime, laterOccurrences = [] } = event;
  const label = t('catalog.moreDates', { count: laterOccurrences.length });

  function openOccurrence(eventId: string) {
    onOpen?.();
    navigation.navigate('Event', { eventId });
  }

  return (
    <View style={styles.footer}>
      <Touchable
        aria-label={t('catalog.moreDatesOf', { label, title })}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Icon name="repeat-outline" size="sm" color="primary" />
        <Text variant="label" color="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="primary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.dates}>
          {laterOccurrences.map((occurrence) => (
            <Chip
              key={occurrence.id}
              label={
                occurrence.startTime === startTime
                  ? formatRelativeDay(occurrence.startDate, today)
                  : formatOccurrence(occurrence, today)
              }
              onPress={() => openOccurrence(occurrence.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** An `EventRow` that expands to the event's `laterOccurrences`, when it has any. */
export const SeriesRow = memo(function SeriesRow(props: Omit<EventRowProps, 'footer'>) {
  const hasLaterDates = Boolean(props.event.laterOccurrences?.length);
  return <EventRow {...props} footer={hasLaterDates ? <LaterDates {...props} /> : undefined} />;
});

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    marginHorizontal: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
}));
