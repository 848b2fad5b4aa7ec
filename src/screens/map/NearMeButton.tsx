import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../styles/theme';

interface NearMeButtonProps {
  /** Shows only the icon, for the strip of map above a sheet. */
  isCompact: boolean;
  isLocating: boolean;
  onPress: () => void;
}

export function NearMeButton({ isCompact, isLocating, onPress }: NearMeButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t('map.nearMe.label')}
      aria-busy={isLocating}
      onPress={isLocating ? undefined : onPress}
      style={[styles.button, !isCompact && styles.labelled]}
    >
      {isLocating ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name="navigate" size="sm" color="onPrimary" />
      )}
      {!isCompact && (
        <Text variant="rowTitle" color="onPrimary">
          {t('map.nearMe.label')}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labelled: { minHeight: sizes.control, paddingHorizontal: spacing.xl },
}));
