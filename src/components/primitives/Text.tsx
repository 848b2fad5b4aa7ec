import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName } from '../../styles/theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

/** Themed text. The display, title and heading variants have the heading role by default. */
export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
