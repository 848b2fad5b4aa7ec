import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { sizes, useTheme, type ColorName, type ToneName } from '../../styles/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
  /** Uses the tone's foreground instead of `color`. */
  tone?: ToneName;
}

/** A decorative glyph, hidden from the accessibility tree: its control carries the label. */
export function Icon({ name, size = 'md', color = 'text', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={sizes.icon[size]}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
