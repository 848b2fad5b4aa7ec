import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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

const MAX_BATCH_SIZE = 500;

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
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const q = useDebouncedValue(text.trim());
  const list = useEditorEvents({ q, venueId: venue?.id, ...FILTERS[filterName] });

  // Only drafts that are in the list count, so a changed filter leaves no hidden selection.
  const draftIds = (list.data ?? []).filter(({ status }) => status === 'draft').map(({ id }) => id);
  const selectedIds = draftIds.filter((id) => checkedIds.includes(id)).slice(0, MAX_BATCH_SIZE);
  const toggleEvent = useCallback(
    (id: string) =>
      setCheckedIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    [],
  );
  // Back, whether the button, a gesture or Android's, first clears the selection.
  usePreventRemove(selectedIds.length > 0, () => setCheckedIds([]));
  const addAction = {
    label: t('editor.events.add'),
    onPress: () => navigation.navigate('EditorEvent', { venue }),
  };

  const header =
    selectedIds.length > 0 ? (
      <AppBar
        title={t('editor.events.selected', { count: selectedIds.length })}
        actions={
          <IconButton
            variant="header"
            icon="checkmark-done"
            label={t('editor.events.selectAll')}
            onPress={() => setCheckedIds(draftIds)}
          />
        }
      />
    ) : (
      <AppBar
        title={t('editor.events.title')}
        actions={<IconButton variant="header" icon="add" {...addAction} />}
      />
    );

  return (
    <Screen
      header={header}
      footer={
        selectedIds.length > 0 && (
          <SelectionActions eventIds={selectedIds} onDone={() => setCheckedIds([])} />
        )
      }
    >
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
              isSelected={selectedIds.includes(event.id)}
              onToggle={toggleEvent}
            />
          )}
          emptyState={
            q ? (
              <NoMatchesState onClear={() => setText('')} />
            ) : (
              <EmptyState
                icon="calendar-outline"
                title={t('editor.events.emptyTitle')}
                message={t('editor.events.emptyMessage')}
                action={addAction}
              />
            )
          }
        />
      )}
    </Screen>
  );
}
