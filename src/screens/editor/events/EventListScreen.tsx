import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorEvents, type EditorEventFilter } from '../../../api/editorEvents';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppBar } from '../../../components/layout/AppBar';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScrollPage } from '../../../components/layout/ScrollPage';
import { PagedList } from '../../../components/listings/PagedList';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { ListFilters, NoMatchesState } from '../shared/ListFilters';
import { VenueSearch } from '../shared/VenueSearch';

import { EditorEventRow } from './EditorEventRow';
import { SelectionActions } from './SelectionActions';
import { useDraftSelection } from './useDraftSelection';

/** Drafts of any date are listed, since each is unfinished work. */
const FILTERS = {
  current: { period: 'current' },
  draft: { status: 'draft' },
  published: { status: 'published', period: 'current' },
  cancelled: { status: 'cancelled', period: 'current' },
  past: { period: 'past' },
} as const satisfies Record<string, Partial<EditorEventFilter>>;

type FilterName = keyof typeof FILTERS;

export function EventListScreen({ navigation, route }: ScreenProps<'EditorEvents'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>(route.params?.status ?? 'current');
  const [venue, setVenue] = useState(route.params?.venue);
  const [isChoosingVenue, setIsChoosingVenue] = useState(false);
  const q = useDebouncedValue(text.trim());
  const filter = { q, venueId: venue?.id, ...FILTERS[filterName] };
  const list = useEditorEvents(filter);
  const selection = useDraftSelection(filter);
  const isSelecting = selection.ids.size > 0;
  // Back, whether the button, a gesture or Android's, first clears the selection.
  usePreventRemove(isSelecting, selection.clearSelection);
  const addAction = {
    label: t('editor.events.add'),
    onPress: () => navigation.navigate('EditorEvent', { venue }),
  };

  const header = isSelecting ? (
    <AppBar title={t('editor.drafts.selected', { count: selection.ids.size })} />
  ) : (
    <AppBar
      title={t('editor.events.title')}
      actions={<IconButton variant="header" icon="add" {...addAction} />}
    />
  );

  return (
    <Screen header={header} footer={isSelecting && <SelectionActions selection={selection} />}>
      <ListFilters searchLabel={t('editor.events.search')} text={text} onChangeText={setText}>
        <Chip
          label={venue?.name ?? t('editor.fields.venue')}
          aria-label={
            venue
              ? t('editor.events.clearVenue', { name: venue.name })
              : t('editor.events.chooseVenue')
          }
          selected={Boolean(venue)}
          trailingIcon={venue || isChoosingVenue ? 'close' : 'chevron-down'}
          onPress={() => (venue ? setVenue(undefined) : setIsChoosingVenue(!isChoosingVenue))}
        />
        {(Object.keys(FILTERS) as FilterName[]).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`editor.events.filters.${name}`)}
            selected={name === filterName}
            onPress={() => setFilterName(name)}
          />
        ))}
      </ListFilters>
      {isChoosingVenue ? (
        <ScrollPage>
          <Card>
            <VenueSearch
              onChoose={(chosenVenue) => {
                setVenue(chosenVenue);
                setIsChoosingVenue(false);
              }}
            />
          </Card>
        </ScrollPage>
      ) : (
        <PagedList
          key={[q, filterName, venue?.id].join()}
          list={list}
          renderItem={(event) => (
            <EditorEventRow
              event={event}
              isSelected={selection.ids.has(event.id)}
              isSelecting={isSelecting}
              onToggle={selection.toggleDraft}
            />
          )}
          emptyState={
            q ? (
              <NoMatchesState onClear={() => setText('')} />
            ) : (
              <EmptyState
                icon="calendar-outline"
                title={t(`editor.events.emptyTitles.${filterName}`)}
                message={t(`editor.events.emptyMessages.${filterName}`)}
                action={addAction}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
