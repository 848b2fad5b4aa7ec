import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '../../../api/imports';
import { Card } from '../../../components/layout/Card';
import { IconTile } from '../../../components/primitives/IconTile';
import { TagList } from '../../../components/primitives/Tag';
import { Text } from '../../../components/primitives/Text';
import { radii, spacing, useTheme } from '../../../styles/theme';
import { joinDetails } from '../../../utils/text';
import { RowText } from '../shared/RowText';

import { countRows, OUTCOME_TONES, OUTCOMES, type Outcome } from './outcomes';

/** The file, and the number of its rows with each outcome. */
export function CountsCard({ fileName, report }: { fileName: string; report: ImportReport }) {
  const { t } = useTranslation();
  const { counts, format } = report;
  const additions = (['createdVenues', 'siteListings'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => ({
      icon: 'add' as const,
      label: t(`imports.counts.${name}`, { count: counts[name] }),
    }));

  return (
    <Card style={styles.card}>
      <View style={styles.file}>
        <IconTile icon={format === 'ics' ? 'calendar-outline' : 'grid-outline'} size="md" />
        <RowText
          title={fileName}
          details={joinDetails([
            format.toUpperCase(),
            t('imports.preview.rowCount', { count: countRows(report) }),
          ])}
        />
      </View>
      <View style={styles.tiles}>
        {OUTCOMES.map((outcome) => (
          <CountTile key={outcome} outcome={outcome} count={counts[outcome]} />
        ))}
      </View>
      <TagList tags={additions} />
    </Card>
  );
}

function CountTile({ outcome, count }: { outcome: Outcome; count: number }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { foreground: color, tint: backgroundColor } =
    count > 0
      ? tones[OUTCOME_TONES[outcome]]
      : { foreground: colors.textSecondary, tint: colors.background };
  const label = t(`imports.outcomes.${outcome}`);
  const isWritten = outcome === 'created' || outcome === 'updated';
  return (
    <View
      accessible
      role="group"
      aria-label={t('imports.counts.label', { outcome: label, count })}
      style={[styles.tile, isWritten && styles.wideTile, { backgroundColor }]}
    >
      <Text variant={isWritten ? 'display' : 'heading'} role="none" style={{ color }}>
        {count.toLocaleString('en-GB')}
      </Text>
      <Text variant="meta" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    borderRadius: radii.tile,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  wideTile: { flexBasis: 0, minWidth: '45%' },
});
