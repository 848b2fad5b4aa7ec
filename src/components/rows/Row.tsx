import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ToneName } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon tile. `error` also colours the title, for a destructive action. */
  tone?: ToneName;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  role?: 'button' | 'link';
  disabled?: boolean;
  /** Makes the row a disclosure control in this state. */
  expanded?: boolean;
  /** Non-interactive content that replaces the chevron. */
  trailing?: ReactNode;
  /** A separate control beside the row. */
  accessory?: ReactNode;
}

function getChevron({ role, expanded }: Pick<RowProps, 'role' | 'expanded'>): IconName {
  if (role === 'link') return 'open-outline';
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

/** One setting or fact in a `RowGroup`. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  role = 'button',
  disabled,
  expanded,
  trailing,
  accessory,
}: RowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ??
        (onPress && <Icon name={getChevron({ role, expanded })} size="sm" color="textSecondary" />)}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={role}
          aria-expanded={expanded}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
