import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/theme';

/** Returns the `contentContainerStyle` of a screen's list: margins, row gap and bottom inset. */
export function usePageStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xl + bottom };
}
