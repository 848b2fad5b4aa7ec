import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportProgress } from '../../../api/imports';
import { Illustration } from '../../../components/feedback/Illustration';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { Text } from '../../../components/primitives/Text';
import { useIsOnline } from '../../../stores/connectivity';
import { createThemedStyles, radii, spacing } from '../../../styles/theme';

/** The bar shows this much before the first row is written, so that it does not look empty. */
const MIN_BAR_PERCENT = 4;

interface ImportProgressViewProps {
  fileName: string;
  progress?: ImportProgress;
}

export function ImportProgressView({ fileName, progress }: ImportProgressViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { processedRowCount: processed = 0, totalRowCount: total = 0 } = progress ?? {};
  const percent = total > 0 ? Math.round((100 * processed) / total) : 0;

  return (
    <Screen header={<AppBar title={t('imports.progress.title')} />}>
      <ScrollPage contentContainerStyle={styles.page}>
        <Illustration icon="cloud-upload-outline" />
        <Text variant="heading" centered>
          {fileName}
        </Text>
        <View
          accessible
          role="progressbar"
          aria-label={t('imports.progress.title')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${Math.max(percent, MIN_BAR_PERCENT)}%` }]} />
        </View>
        <Text variant="bodyStrong" centered>
          {processed > 0
            ? t('imports.progress.rows', { processed, total })
            : t('imports.progress.preparing')}
        </Text>
        <Text color="textSecondary" centered>
          {t(isOnline ? 'imports.progress.message' : 'imports.progress.offline')}
        </Text>
      </ScrollPage>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  bar: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
