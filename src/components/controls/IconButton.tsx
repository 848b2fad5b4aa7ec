import { createThemedStyles, radii, sizes, type ColorName } from '../../styles/theme';
import { Icon, type IconName } from '../primitives/Icon';

import { Touchable } from './Touchable';
import { usePendingPress } from './usePendingPress';

interface IconButtonProps {
  icon: IconName;
  /** The name that screen readers announce. */
  label: string;
  /** When this returns a promise, presses are ignored until it settles. */
  onPress: () => unknown;
  /** `header` sits on the gradient or a cover. */
  variant?: 'plain' | 'header';
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { handlePress } = usePendingPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, variant === 'header' && styles.header]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  header: { backgroundColor: colors.headerButton },
}));
