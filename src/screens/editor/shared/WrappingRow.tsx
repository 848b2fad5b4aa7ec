import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../styles/theme';

const MIN_ITEM_WIDTH = 136;

/** Puts its children side by side in equal widths, and stacks them on a narrow screen or with large text. */
export function WrappingRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_ITEM_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.item, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  item: { flexGrow: 1 },
});
