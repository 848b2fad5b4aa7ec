import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '../../styles/theme';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  title?: string;
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message on a tint. Screen readers announce an error when it appears. */
export function Notice({ title, message, tone = 'primary', icon, action }: NoticeProps) {
  const { tint } = useTheme().tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text color={tone}>{message}</Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.tile },
  text: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
