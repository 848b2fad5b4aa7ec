import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportDownload } from '../../../api/exports';
import type { ImportSubject } from '../../../api/imports';
import { usePendingPress } from '../../../components/controls/usePendingPress';
import { showErrorToast } from '../../../components/feedback/toast';
import { Icon } from '../../../components/primitives/Icon';
import { Row } from '../../../components/rows/Row';
import { useLondonNow } from '../../../components/useLondonNow';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../styles/theme';

/** Downloads every venue or event and opens the share sheet with the file. */
export function ExportRow({ subject, disabled }: { subject: ImportSubject; disabled: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { share } = useServices();
  const { date } = useLondonNow();
  const downloadExport = useExportDownload();

  const { isPending, handlePress } = usePendingPress(async () => {
    try {
      const name = `hereabouts-${subject}-${date}.csv`;
      await share.shareFile({ name, mimeType: 'text/csv', bytes: await downloadExport(subject) });
    } catch (error) {
      showErrorToast(error);
    }
  });

  return (
    <Row
      icon={subject === 'venues' ? 'business-outline' : 'calendar-outline'}
      title={t(`imports.export.${subject}.title`)}
      subtitle={t(`imports.export.${subject}.hint`)}
      disabled={disabled}
      onPress={handlePress}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        ) : (
          <Icon name="share-outline" size="sm" color="textSecondary" />
        )
      }
    />
  );
}
