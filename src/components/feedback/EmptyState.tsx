import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/theme';
import { Button, type ButtonProps } from '../controls/Button';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import { Illustration } from './Illustration';

export type EmptyStateAction = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

interface EmptyStateProps {
  /** Without an icon there is no illustration, which suits a short sheet. */
  icon?: IconName;
  title?: string;
  message: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
}

/** Says why there is nothing to show and what to do next. It centres itself in the free space. */
export function EmptyState({ icon, title, message, action, secondaryAction }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon && <Illustration icon={icon} />}
      <View aria-live="polite" style={styles.text}>
        {title ? (
          <Text variant="heading" centered>
            {title}
          </Text>
        ) : null}
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
  action: { minWidth: '60%', marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
