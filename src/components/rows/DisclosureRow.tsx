import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';

import { Row, type RowProps } from './Row';

type DisclosureRowProps = PropsWithChildren<Pick<RowProps, 'title' | 'subtitle' | 'icon'>>;

/** A row that expands to show `children` below it. */
export function DisclosureRow({ children, ...rowProps }: DisclosureRowProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Row {...rowProps} expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingLeft: sizes.tile.sm + spacing.md, paddingBottom: spacing.md },
});
