import { useTranslation } from 'react-i18next';

import { useEditorNews } from '../../../api/editorNews';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppBar } from '../../../components/layout/AppBar';
import { PressableCard } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/listings/PagedList';
import { Icon } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { useLondonNow } from '../../../components/useLondonNow';
import type { ScreenProps } from '../../../navigation/types';
import { formatShortDate, getLondonDateTime } from '../../../utils/dates';
import { preventLineBreaks } from '../../../utils/text';
import { RowText } from '../shared/RowText';

const STATE_TILES = {
  scheduled: { icon: 'time-outline', tone: 'primary' },
  showing: { icon: 'newspaper-outline', tone: 'success' },
  ended: { icon: 'archive-outline', tone: 'neutral' },
} as const;

/** Uses no-break spaces, so that a line wraps only between the window's start and end. */
function formatInstant(instant: string, today: string): string {
  const { date, time } = getLondonDateTime(instant);
  return preventLineBreaks(`${formatShortDate(date, today)}, ${time}`);
}

export function NewsListScreen({ navigation }: ScreenProps<'EditorNews'>) {
  const { t } = useTranslation();
  const list = useEditorNews();
  const today = useLondonNow().date;
  const addAction = {
    label: t('editor.news.add'),
    onPress: () => navigation.navigate('EditorNewsItem'),
  };

  return (
    <Screen
      header={
        <AppBar
          title={t('editor.news.title')}
          actions={<IconButton variant="header" icon="add" {...addAction} />}
        />
      }
    >
      <PagedList
        list={list}
        skeletonLeading="tile"
        renderItem={({ id, title, state, activeFrom, activeTo }) => (
          <PressableCard onPress={() => navigation.navigate('EditorNewsItem', { newsItemId: id })}>
            <IconTile size="md" {...STATE_TILES[state]} />
            <RowText
              isTruncated
              title={title}
              details={t('editor.news.window', {
                start: formatInstant(activeFrom, today),
                end: formatInstant(activeTo, today),
              })}
              tags={[{ label: t(`editor.news.states.${state}`), tone: STATE_TILES[state].tone }]}
            />
            <Icon name="chevron-forward" size="sm" color="textSecondary" />
          </PressableCard>
        )}
        emptyState={
          <EmptyState
            icon="newspaper-outline"
            title={t('editor.news.emptyTitle')}
            message={t('editor.news.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
