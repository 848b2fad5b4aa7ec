import { useTranslation } from 'react-i18next';

import { useImportPreview, type ImportReport, type ImportSubject } from '../../../api/imports';
import { Button } from '../../../components/controls/Button';
import { Notice } from '../../../components/feedback/Notice';
import { ActionBar } from '../../../components/layout/ActionBar';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { i18n } from '../../../i18n';
import { useIsOnline } from '../../../stores/connectivity';

import { ColumnsSection } from './ColumnsSection';
import { CountsCard } from './CountsCard';
import { EncodingCheck } from './EncodingChoice';
import { OptionsSection } from './OptionsSection';
import { PreviewFallback } from './PreviewFallback';
import { ProblemsSection } from './ProblemsSection';
import { RowsSection } from './RowsSection';
import { getImportErrorMessage } from './errorMessage';
import { countRows } from './outcomes';
import { toImportOptions, type SettingsProps } from './settings';

interface ImportPreviewProps extends SettingsProps {
  uploadId: string;
  subject: ImportSubject;
  fileName: string;
  /** Why the last attempt to apply failed. */
  applyError: unknown;
  onApply: () => void;
}

/** Returns undefined when applying would write nothing. */
function getApplyLabel(subject: ImportSubject, { counts }: ImportReport): string | undefined {
  const count = counts.created + counts.updated;
  if (count > 0) return i18n.t(`imports.preview.${subject}`, { count });
  if (counts.siteListings === 0) return undefined;
  return i18n.t('imports.preview.listings', { count: counts.siteListings });
}

export function ImportPreview({
  uploadId,
  subject,
  fileName,
  applyError,
  onApply,
  ...settingsProps
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const preview = useImportPreview(uploadId, toImportOptions(settingsProps.settings));
  const report = preview.data;
  const header = <AppBar title={t('imports.preview.title')} />;

  if (!report || (countRows(report) === 0 && report.problemCount === 0)) {
    return (
      <Screen header={header}>
        <PreviewFallback preview={preview} onChange={settingsProps.onChange} />
      </Screen>
    );
  }

  const applyLabel = getApplyLabel(subject, report);
  const isUpdating = preview.isPlaceholderData && isOnline;
  const footer = (
    <ActionBar>
      <Button
        label={
          isUpdating ? t('imports.preview.updating') : (applyLabel ?? t('imports.preview.nothing'))
        }
        loading={isUpdating}
        disabled={!isOnline || !applyLabel}
        onPress={onApply}
      />
    </ActionBar>
  );
  const hasEncoding = settingsProps.settings.encoding !== undefined;

  return (
    <Screen header={header} footer={footer} offlineNote={t('imports.offlineNote')}>
      <ScrollPage>
        {applyError ? (
          <Notice
            tone="error"
            title={t('imports.preview.failedTitle')}
            message={getImportErrorMessage(applyError)}
          />
        ) : null}
        <CountsCard fileName={fileName} report={report} />
        <EncodingCheck {...settingsProps} />
        {hasEncoding && <RowsSection rows={report.rows} />}
        <OptionsSection subject={subject} report={report} {...settingsProps} />
        <ProblemsSection report={report} />
        <ColumnsSection report={report} {...settingsProps} />
        {!hasEncoding && <RowsSection rows={report.rows} />}
      </ScrollPage>
    </Screen>
  );
}
