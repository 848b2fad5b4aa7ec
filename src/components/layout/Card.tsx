import { useState, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  createThemedStyles,
  opacities,
  pressedCardScale,
  radii,
  sizes,
  spacing,
} from '../../styles/theme';

/** A padded white card that stacks its children. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

interface PressableCardProps {
  children: ReactNode;
  onPress: () => void;
  /** Without this, screen readers announce the text of `children`. */
  'aria-label'?: string;
  /** A separate control beside the pressable area. */
  accessory?: ReactNode;
  /** Separate controls below the pressable area. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Overrides the pressable area's default, a padded row. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** A card that is one button. Its other controls are siblings of that button, never children. */
export function PressableCard({
  accessory,
  footer,
  style,
  contentStyle,
  ...props
}: PressableCardProps) {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  return (
    <View style={[styles.card, style, isPressed && pressedStyle]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={[styles.content, Boolean(accessory) && styles.besideAccessory, contentStyle]}
          {...props}
        />
        {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  row: { flexGrow: 1, flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    padding: spacing.md,
  },
  besideAccessory: { paddingRight: 0 },
  accessory: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  scaled: { transform: [{ scale: pressedCardScale }] },
  dimmed: { opacity: opacities.pressed },
}));
