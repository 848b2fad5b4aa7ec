import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '../../styles/theme';
import { Card } from '../layout/Card';

/** A card of rows with dividers between them: a settings group or a detail screen's facts. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 0, paddingVertical: spacing.xs },
  divided: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
