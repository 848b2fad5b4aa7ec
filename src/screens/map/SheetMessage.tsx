import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import type { IconName } from '../../components/primitives/Icon';
import { IconTile } from '../../components/primitives/IconTile';
import { Text } from '../../components/primitives/Text';
import { spacing } from '../../styles/theme';

interface SheetMessageProps {
  icon: IconName;
  title?: string;
  message: string;
  /** At most two, the main one first. */
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

/** An `EmptyState` that is short enough for the collapsed sheet of a small phone. */
export function SheetMessage({ icon, title, message, actions = [] }: SheetMessageProps) {
  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone="warning" size="md" />
        <View style={styles.text}>
          {title ? <Text variant="rowTitle">{title}</Text> : null}
          <Text color={title ? 'textSecondary' : 'text'}>{message}</Text>
        </View>
      </Card>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            style={styles.action}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
