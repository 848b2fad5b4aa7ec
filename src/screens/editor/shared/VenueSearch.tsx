import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditorVenues } from '../../../api/editorVenues';
import type { VenueSummary } from '../../../api/types';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryFallback } from '../../../components/feedback/QueryView';
import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { SearchInput } from '../../../components/form/SearchInput';
import { CATEGORY_ICONS } from '../../../components/listings/categoryIcons';
import { Text } from '../../../components/primitives/Text';
import { Row } from '../../../components/rows/Row';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { formatAddress } from '../../../utils/address';

const MAX_RESULT_COUNT = 4;

/** A search box over the active venues, with its first few matches below it. */
export function VenueSearch({ onChoose }: { onChoose: (venue: VenueSummary) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const list = useEditorVenues({ q, state: 'active' });

  function renderResults() {
    if (!list.data)
      return <QueryFallback query={list} skeleton={<ListSkeleton rowCount={1} leading="tile" />} />;
    if (list.data.length === 0) {
      const onPress = () => navigation.navigate('EditorVenue', { name: q });
      return (
        <EmptyState
          message={t('editor.events.noVenues')}
          secondaryAction={{ label: t('editor.venues.add'), onPress }}
        />
      );
    }
    return (
      <>
        {list.data.slice(0, MAX_RESULT_COUNT).map((venue) => (
          <Row
            key={venue.id}
            icon={CATEGORY_ICONS[venue.category]}
            tone={venue.category}
            title={venue.name}
            subtitle={formatAddress(venue)}
            onPress={() => onChoose(venue)}
          />
        ))}
        {list.data.length > MAX_RESULT_COUNT && (
          <Text variant="meta" color="textSecondary">
            {t('editor.events.moreVenues')}
          </Text>
        )}
      </>
    );
  }

  return (
    <View>
      <SearchInput label={t('editor.events.findVenue')} value={text} onChangeText={setText} />
      {renderResults()}
    </View>
  );
}
