import { StyleSheet, View } from 'react-native';

import { TagList, type TagProps } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { spacing } from '../../../styles/theme';

const MAX_LINE_COUNT = 3;

interface RowTextProps {
  title: string;
  details: string;
  tags?: TagProps[];
  /** Limits the lines of a card that opens the full text. */
  isTruncated?: boolean;
}

/** The text of a card in an editor's list. */
export function RowText({ title, details, tags = [], isTruncated }: RowTextProps) {
  const numberOfLines = isTruncated ? MAX_LINE_COUNT : undefined;
  return (
    <View style={styles.text}>
      <View>
        <Text variant="rowTitle" numberOfLines={numberOfLines}>
          {title}
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={numberOfLines}>
          {details}
        </Text>
      </View>
      <TagList tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: spacing.xs } });
