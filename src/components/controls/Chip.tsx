import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` toggles alone, `radio` is one of a set, and `button` runs an action. */
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

/** A pill-shaped control. */
export function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  trailingIcon,
  'aria-label': ariaLabel = label,
  ...props
}: ChipProps) {
  const styles = useChipStyles();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size="sm" color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="xs" color={color} />}
    </Touchable>
  );
}

export const useChipStyles = createThemedStyles(({ colors, shadows }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
