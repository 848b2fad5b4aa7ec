import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

/** A section's heading. Screen readers announce its action as "label: title". */
export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
