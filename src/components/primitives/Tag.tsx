import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ToneName } from '../../styles/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

/** A short, non-interactive label on a tint. */
export function Tag({ label, tone = 'primary', icon }: TagProps) {
  const { foreground, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="tag" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

/** A wrapping row of tags. Renders nothing when `tags` is empty. */
export function TagList({ tags }: { tags: TagProps[] }) {
  if (tags.length === 0) return null;
  return (
    <View style={styles.list}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
