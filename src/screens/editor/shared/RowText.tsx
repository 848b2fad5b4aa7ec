import { StyleSheet, View } from 'react-native';

import { TagList, type TagProps } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { spacing } from '../../../styles/theme';

interface RowTextProps {
  title: string;
  details: string;
  tags?: TagProps[];
}

/** The text of a card in an editor's list. */
export function RowText({ title, details, tags = [] }: RowTextProps) {
  return (
    <View style={styles.text}>
      <View>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="meta" color="textSecondary">
          {details}
        </Text>
      </View>
      <TagList tags={tags} />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: spacing.xs } });
