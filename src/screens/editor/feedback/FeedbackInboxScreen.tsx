import { useTranslation } from 'react-i18next';

import { useFeedbackInbox } from '../../../api/editorFeedback';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppBar } from '../../../components/layout/AppBar';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/listings/PagedList';

import { FeedbackCard } from './FeedbackCard';

export function FeedbackInboxScreen() {
  const { t } = useTranslation();
  const list = useFeedbackInbox();
  return (
    <Screen header={<AppBar title={t('editor.feedback.title')} />}>
      <PagedList
        list={list}
        skeletonLeading="tile"
        renderItem={(feedback) => <FeedbackCard feedback={feedback} />}
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('editor.feedback.emptyTitle')}
            message={t('editor.feedback.emptyMessage')}
            action={{ label: t('editor.feedback.refresh'), onPress: () => list.refetch() }}
          />
        }
      />
    </Screen>
  );
}
