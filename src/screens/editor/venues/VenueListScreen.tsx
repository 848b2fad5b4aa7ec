import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditorVenues } from '../../../api/editorVenues';
import { Chip } from '../../../components/controls/Chip';
import { IconButton } from '../../../components/controls/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { AppBar } from '../../../components/layout/AppBar';
import { PressableCard } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/listings/PagedList';
import { CATEGORY_ICONS } from '../../../components/listings/categoryIcons';
import { Icon } from '../../../components/primitives/Icon';
import { IconTile } from '../../../components/primitives/IconTile';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import type { ScreenProps } from '../../../navigation/types';
import { formatAddress } from '../../../utils/address';
import { joinDetails } from '../../../utils/text';
import { ListFilters, NoMatchesState } from '../shared/ListFilters';
import { RowText } from '../shared/RowText';

const STATES = ['active', 'unlisted', 'archived'] as const;

export function VenueListScreen({ navigation, route }: ScreenProps<'EditorVenues'>) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [state, setState] = useState(route.params?.state ?? 'active');
  const q = useDebouncedValue(text.trim());
  const list = useEditorVenues({ q, state });
  const addAction = {
    label: t('editor.venues.add'),
    onPress: () => navigation.navigate('EditorVenue'),
  };
  const showActiveAction = {
    label: t('editor.venues.showActive'),
    onPress: () => setState('active'),
  };

  return (
    <Screen
      header={
        <AppBar
          title={t('editor.venues.title')}
          actions={<IconButton variant="header" icon="add" {...addAction} />}
        />
      }
    >
      <ListFilters searchLabel={t('editor.venues.search')} text={text} onChangeText={setText}>
        {STATES.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`editor.venues.states.${value}`)}
            selected={value === state}
            onPress={() => setState(value)}
          />
        ))}
      </ListFilters>
      <PagedList
        key={[q, state].join()}
        list={list}
        skeletonLeading="tile"
        renderItem={(venue) => (
          <PressableCard
            onPress={() => navigation.navigate('EditorVenue', { venueId: venue.id })}
            accessory={
              state === 'unlisted' && (
                <IconButton
                  icon="add-circle-outline"
                  color="primary"
                  label={t('editor.venues.addEventAt', { name: venue.name })}
                  onPress={() => navigation.navigate('EditorEvent', { venue })}
                />
              )
            }
          >
            <IconTile icon={CATEGORY_ICONS[venue.category]} tone={venue.category} size="md" />
            <RowText
              isTruncated
              title={venue.name}
              details={joinDetails([
                t(`catalog.categories.${venue.category}`),
                formatAddress(venue),
              ])}
            />
            {state !== 'unlisted' && (
              <Icon name="chevron-forward" size="sm" color="textSecondary" />
            )}
          </PressableCard>
        )}
        emptyState={
          q ? (
            <NoMatchesState onClear={() => setText('')} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t(`editor.venues.emptyTitles.${state}`)}
              message={t(`editor.venues.emptyMessages.${state}`)}
              action={state === 'active' ? addAction : showActiveAction}
            />
          )
        }
      />
    </Screen>
  );
}
