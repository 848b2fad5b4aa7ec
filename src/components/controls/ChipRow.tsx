import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';

/** A row of chips that scrolls sideways. It supplies its own page margins. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row is no wider than its chips, so that touches beside them reach the map underneath.
  row: { flexGrow: 0, flexShrink: 0, alignSelf: 'flex-start', maxWidth: '100%' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
