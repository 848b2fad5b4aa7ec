import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '../../../api/imports';
import { Button } from '../../../components/controls/Button';
import { Illustration } from '../../../components/feedback/Illustration';
import { Notice } from '../../../components/feedback/Notice';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { ActionBar } from '../../../components/layout/ActionBar';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { Text } from '../../../components/primitives/Text';
import { spacing } from '../../../styles/theme';

import { CountsCard } from './CountsCard';
import { ProblemsSection } from './ProblemsSection';

interface ImportSummaryProps {
  fileName: string;
  report: ImportReport;
  hasDrafts: boolean;
}

export function ImportSummary({ fileName, report, hasDrafts }: ImportSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unlistedVenues } = report.counts;
  useAnnouncement(t('imports.summary.title'));

  return (
    <Screen
      header={<AppBar title={t('imports.title')} />}
      footer={
        <ActionBar>
          <Button label={t('imports.summary.done')} onPress={() => navigation.goBack()} />
        </ActionBar>
      }
    >
      <ScrollPage>
        <View style={styles.result}>
          <Illustration icon="checkmark" />
          <Text variant="title" centered>
            {t('imports.summary.title')}
          </Text>
        </View>
        <CountsCard fileName={fileName} report={report} />
        {unlistedVenues > 0 && (
          <Notice
            tone="warning"
            title={t('imports.counts.unlisted', { count: unlistedVenues })}
            message={t('imports.counts.unlistedMessage')}
            action={{
              label: t('imports.counts.showUnlisted'),
              onPress: () => navigation.navigate('EditorVenues', { state: 'unlisted' }),
            }}
          />
        )}
        {hasDrafts && (
          <Notice
            message={t('imports.summary.drafts')}
            action={{
              label: t('imports.summary.showDrafts'),
              onPress: () => navigation.navigate('EditorEvents', { status: 'draft' }),
            }}
          />
        )}
        <ProblemsSection report={report} />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
