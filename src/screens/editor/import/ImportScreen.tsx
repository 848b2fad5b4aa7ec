import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { MAX_IMPORT_BYTES, useImportUpload, type ImportSubject } from '../../../api/imports';
import { Button } from '../../../components/controls/Button';
import { SegmentedTabs } from '../../../components/controls/SegmentedTabs';
import { Illustration } from '../../../components/feedback/Illustration';
import { Notice } from '../../../components/feedback/Notice';
import { AppBar } from '../../../components/layout/AppBar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/primitives/Text';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useIsOnline } from '../../../stores/connectivity';
import { spacing } from '../../../styles/theme';

import { ExportRow } from './ExportRow';

const SUBJECTS = ['venues', 'events'] as const;

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const isOnline = useIsOnline();
  const upload = useImportUpload();
  const [subject, setSubject] = useState<ImportSubject>('venues');
  const [errorMessage, setErrorMessage] = useState('');

  async function uploadPickedFile() {
    const file = await filePicker.pickDocument();
    if (!file) return;
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      setErrorMessage(t('imports.start.tooLarge', { name: file.name }));
    } else if (file.sizeBytes === 0) {
      setErrorMessage(t('imports.start.empty', { name: file.name }));
    } else {
      const { id } = await upload.mutateAsync({ subject, file });
      if (navigation.isFocused()) {
        navigation.navigate('ImportUpload', { uploadId: id, subject, fileName: file.name });
      }
    }
  }

  function chooseFile() {
    setErrorMessage('');
    return uploadPickedFile().catch((error: unknown) => setErrorMessage(getErrorMessage(error)));
  }

  return (
    <Screen offlineNote={t('imports.offlineNote')} header={<AppBar title={t('imports.title')} />}>
      <ScrollPage>
        <SegmentedTabs
          tabs={SUBJECTS.map((value) => ({ value, label: t(`imports.subjects.${value}`) }))}
          value={subject}
          onChange={setSubject}
        />
        <Card style={styles.card}>
          <View style={styles.introduction}>
            <Illustration icon={subject === 'venues' ? 'business-outline' : 'calendar-outline'} />
            <Text variant="heading" centered>
              {t(`imports.start.${subject}.title`)}
            </Text>
            <Text color="textSecondary" centered>
              {t(`imports.start.${subject}.message`)} {t('imports.start.reassurance')}
            </Text>
          </View>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button
            label={t(upload.isPending ? 'imports.start.uploading' : 'imports.start.choose')}
            icon="cloud-upload-outline"
            disabled={!isOnline}
            onPress={chooseFile}
          />
          <Text variant="meta" color="textSecondary" centered>
            {t(`imports.start.${subject}.formats`)}
          </Text>
        </Card>

        <SectionHeader title={t('imports.export.title')} />
        <Text color="textSecondary">{t('imports.export.message')}</Text>
        <RowGroup>
          {SUBJECTS.map((exportSubject) => (
            <ExportRow key={exportSubject} subject={exportSubject} disabled={!isOnline} />
          ))}
        </RowGroup>
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xl },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xs },
});
