import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton, SkeletonBlock } from '../../../components/feedback/Skeleton';
import { Card, PressableCard } from '../../../components/layout/Card';
import { Icon, type IconName } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { Text } from '../../../components/primitives/Text';
import { spacing, typography } from '../../../styles/theme';
import { RowText } from '../shared/RowText';
import { WrappingRow } from '../shared/WrappingRow';

interface CountCardProps {
  icon: IconName;
  label: string;
  count: number;
  onPress: () => void;
}

/** A count that opens the list behind it. */
export function CountCard({ icon, label, count, onPress }: CountCardProps) {
  const { t } = useTranslation();
  return (
    <PressableCard
      aria-label={t('editor.home.count', { label, count })}
      onPress={onPress}
      style={styles.countCard}
      contentStyle={styles.countContent}
    >
      <View style={styles.countHeader}>
        <Text variant="meta" color="textSecondary" style={styles.countLabel}>
          {label}
        </Text>
        <Icon name={icon} size="sm" color="primary" />
      </View>
      <Text variant="display" role="none">
        {count.toLocaleString('en-GB')}
      </Text>
    </PressableCard>
  );
}

interface MenuCardProps {
  icon: IconName;
  title: string;
  details: string;
  badge?: string;
  onPress: () => void;
}

export function MenuCard({ icon, title, details, badge, onPress }: MenuCardProps) {
  return (
    <PressableCard onPress={onPress}>
      <IconTile icon={icon} size="md" />
      <RowText
        title={title}
        details={details}
        tags={badge ? [{ tone: 'warning', label: badge }] : []}
      />
      <Icon name="chevron-forward" size="sm" color="textSecondary" />
    </PressableCard>
  );
}

export function HomeSkeleton() {
  return (
    <>
      <WrappingRow>
        {[1, 2, 3, 4].map((key) => (
          <Card key={key} style={styles.countSkeleton}>
            <SkeletonBlock width="50%" height={spacing.md} />
            <SkeletonBlock width="35%" height={typography.display.fontSize} />
          </Card>
        ))}
      </WrappingRow>
      <ListSkeleton leading="tile" />
    </>
  );
}

const styles = StyleSheet.create({
  countCard: { flexGrow: 1 },
  countContent: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  countHeader: { flexDirection: 'row' },
  countLabel: { flex: 1 },
  countSkeleton: { gap: spacing.sm },
});
