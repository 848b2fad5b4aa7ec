import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../styles/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  destructive: 'onError',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  /** When this returns a promise, the button shows progress and ignores presses until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const isBusy = loading || isPending;
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={loading ? undefined : handlePress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="rowTitle" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderWidth: sizes.border,
  },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  destructive: { backgroundColor: colors.error },
}));
