import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../../styles/theme';

/** The buttons pinned below a screen's content. They stack when they do not fit side by side. */
export function ActionBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
}));
