import { memo } from 'react';
import { View } from 'react-native';

import type { Pin } from '../../api/types';
import { CATEGORY_ICONS } from '../../components/listings/categoryIcons';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles/theme';

const CLUSTER_HALO_ALPHA = '38';

/** A venue's category and event count. Transparent padding brings it to the touch target size. */
export const VenueMarkerView = memo(function VenueMarkerView({ pin }: { pin: Pin }) {
  const { category, eventCount } = pin;
  const styles = useStyles();
  const backgroundColor = useTheme().tones[category].foreground;
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.venue, { backgroundColor }]}>
        <Icon name={CATEGORY_ICONS[category]} size="xs" color="surface" />
        <Text variant="tag" color="surface" allowFontScaling={false}>
          {eventCount}
        </Text>
      </View>
    </View>
  );
});

export const ClusterMarkerView = memo(function ClusterMarkerView({
  venueCount,
}: {
  venueCount: number;
}) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.cluster}>
        <Text variant="label" allowFontScaling={false}>
          {venueCount}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { justifyContent: 'center', height: sizes.touchTarget },
  venue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.surface,
  },
  halo: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary + CLUSTER_HALO_ALPHA,
  },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.tile.sm,
    height: sizes.tile.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
