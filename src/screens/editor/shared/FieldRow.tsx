import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../styles/theme';

const MIN_FIELD_WIDTH = 136;

/** Puts short fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1 },
});
