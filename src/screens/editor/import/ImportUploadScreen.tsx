import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown, useImportRun } from '../../../api/imports';
import { showToast } from '../../../components/feedback/toast';
import type { ScreenProps } from '../../../navigation/types';

import { ImportPreview } from './ImportPreview';
import { ImportProgressView } from './ImportProgressView';
import { ImportSummary } from './ImportSummary';
import { toImportOptions, type ImportSettings } from './settings';

/** Takes one uploaded file from its preview, through applying, to the summary. */
export function ImportUploadScreen({ navigation, route }: ScreenProps<'ImportUpload'>) {
  const { t } = useTranslation();
  const { uploadId, subject, fileName } = route.params;
  const [settings, setSettings] = useState<ImportSettings>({});
  const { run, applyImport } = useImportRun(uploadId);

  async function applyUpload() {
    const toastName = await applyImport(toImportOptions(settings)).then(
      () => 'finishedToast' as const,
      (error: unknown) => (isOutcomeUnknown(error) ? 'unknownToast' : 'failedToast'),
    );
    // The screen shows the outcome itself, unless the editor has left it.
    if (!navigation.isFocused()) {
      showToast({
        tone: toastName === 'finishedToast' ? 'success' : 'error',
        message: t(`imports.progress.${toastName}`, { name: fileName }),
      });
    }
  }

  switch (run.phase) {
    case 'applying':
      return <ImportProgressView fileName={fileName} progress={run.progress} />;
    case 'applied':
      return (
        <ImportSummary
          fileName={fileName}
          report={run.report}
          hasDrafts={subject === 'events' && !settings.publish && run.report.counts.created > 0}
        />
      );
    default:
      return (
        <ImportPreview
          {...route.params}
          settings={settings}
          onChange={(changes) => setSettings({ ...settings, ...changes })}
          applyError={run.phase === 'failed' ? run.error : undefined}
          onApply={() => void applyUpload()}
        />
      );
  }
}
