import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { formatDuration } from '../../utils/dates';
import { getWalkingMinutes } from '../../utils/distance';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface WalkButtonProps {
  venue: { id: string; name: string };
  /** The distance from the user's own position, if known. It adds the walking time. */
  metersFromUser?: number;
}

/** The walking figure, which opens Walking directions. */
export function WalkButton({ venue, metersFromUser }: WalkButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const duration =
    metersFromUser === undefined ? undefined : formatDuration(getWalkingMinutes(metersFromUser));
  const label = t('catalog.walkTo', { name: venue.name });
  return (
    <Touchable
      aria-label={duration ? `${label}, ${duration}` : label}
      onPress={() => navigation.navigate('Directions', { venueId: venue.id })}
      style={styles.button}
    >
      <Icon name="walk-outline" color="primary" />
      <Text variant="tag" color="primary">
        {duration ?? t('catalog.walk')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
