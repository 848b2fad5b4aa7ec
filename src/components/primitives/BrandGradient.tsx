import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../styles/theme';

const START = { x: 0, y: 0.5 };
const END = { x: 1, y: 0.5 };

/** A view filled with the turquoise-to-sand gradient. */
export function BrandGradient(props: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={START}
      end={END}
      {...props}
    />
  );
}
