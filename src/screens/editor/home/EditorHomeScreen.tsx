import { useTranslation } from 'react-i18next';

import { useEditorSummary } from '../../../api/editorSummary';
import { Notice } from '../../../components/feedback/Notice';
import { QueryView } from '../../../components/feedback/QueryView';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import type { ScreenProps } from '../../../navigation/types';
import { WrappingRow } from '../shared/WrappingRow';

import { CountCard, HomeSkeleton, MenuCard } from './HomeCards';

export function EditorHomeScreen({ navigation }: ScreenProps<'EditorHome'>) {
  const { t } = useTranslation();
  const query = useEditorSummary();
  return (
    <Screen header={<AppBar title={t('editor.home.title')} />}>
      <QueryView query={query} skeleton={<HomeSkeleton />}>
        {(summary) => (
          <ScrollPage onRefresh={query.refetch}>
            {summary.venueCount === 0 && (
              <Notice
                title={t('editor.home.emptyTitle')}
                message={t('editor.home.emptyMessage')}
                action={{
                  label: t('editor.venues.add'),
                  onPress: () => navigation.navigate('EditorVenue'),
                }}
              />
            )}
            <WrappingRow>
              <CountCard
                icon="business-outline"
                label={t('editor.venues.title')}
                count={summary.venueCount}
                onPress={() => navigation.navigate('EditorVenues')}
              />
              <CountCard
                icon="sparkles-outline"
                label={t('editor.home.onToday')}
                count={summary.onTodayCount}
                onPress={() => navigation.navigate('EditorEvents', { status: 'published' })}
              />
              <CountCard
                icon="create-outline"
                label={t('editor.home.drafts')}
                count={summary.draftCount}
                onPress={() => navigation.navigate('EditorEvents', { status: 'draft' })}
              />
              <CountCard
                icon="alert-circle-outline"
                label={t('editor.venues.states.unlisted')}
                count={summary.unlistedVenueCount}
                onPress={() => navigation.navigate('EditorVenues', { state: 'unlisted' })}
              />
            </WrappingRow>
            <SectionHeader title={t('editor.home.manage')} />
            <MenuCard
              icon="business-outline"
              title={t('editor.venues.title')}
              details={t('editor.home.venuesHint')}
              onPress={() => navigation.navigate('EditorVenues')}
            />
            <MenuCard
              icon="calendar-outline"
              title={t('editor.events.title')}
              details={t('editor.home.eventsHint')}
              onPress={() => navigation.navigate('EditorEvents')}
            />
            <MenuCard
              icon="cloud-upload-outline"
              title={t('imports.title')}
              details={t('editor.home.importHint')}
              onPress={() => navigation.navigate('Import')}
            />
            <MenuCard
              icon="newspaper-outline"
              title={t('editor.news.title')}
              details={t('editor.home.newsShowing', { count: summary.activeNewsCount })}
              onPress={() => navigation.navigate('EditorNews')}
            />
            <MenuCard
              icon="chatbubbles-outline"
              title={t('editor.feedback.title')}
              details={t('editor.home.feedbackHint')}
              badge={
                summary.unhandledFeedbackCount > 0
                  ? t('editor.home.newFeedback', { count: summary.unhandledFeedbackCount })
                  : undefined
              }
              onPress={() => navigation.navigate('EditorFeedback')}
            />
          </ScrollPage>
        )}
      </QueryView>
    </Screen>
  );
}
