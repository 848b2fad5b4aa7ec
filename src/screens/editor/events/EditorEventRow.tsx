import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Event } from '../../../api/types';
import { Touchable } from '../../../components/controls/Touchable';
import { PressableCard } from '../../../components/layout/Card';
import { getEventPicture, ListingImage } from '../../../components/listings/ListingImage';
import { Icon } from '../../../components/primitives/Icon';
import { useLondonNow } from '../../../components/useLondonNow';
import { radii, sizes } from '../../../styles/theme';
import { formatEventSchedule } from '../../../utils/eventLabels';
import { joinDetails } from '../../../utils/text';
import { RowText } from '../shared/RowText';

import { listEditorTags } from './editorTags';

interface EditorEventRowProps {
  event: Event;
  isSelected: boolean;
  /** While the list has a selection, pressing a draft toggles it instead of opening it. */
  isSelecting: boolean;
  onToggle: (eventId: string) => void;
}

/** An event in the editor's list. A draft has a checkbox, for publishing or deleting a selection. */
export const EditorEventRow = memo(function EditorEventRow({
  event,
  isSelected,
  isSelecting,
  onToggle,
}: EditorEventRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useLondonNow().date;
  const isDraft = event.status === 'draft';
  return (
    <PressableCard
      onPress={() =>
        isDraft && isSelecting
          ? onToggle(event.id)
          : navigation.navigate('EditorEvent', { eventId: event.id })
      }
      accessory={
        isDraft && (
          <Touchable
            role="checkbox"
            aria-label={t('editor.drafts.select', { title: event.title })}
            aria-checked={isSelected}
            onPress={() => onToggle(event.id)}
            style={styles.checkbox}
          >
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size="lg"
              color={isSelected ? 'primary' : 'inputBorder'}
            />
          </Touchable>
        )
      }
    >
      <ListingImage picture={getEventPicture(event)} size="thumbnail" style={styles.thumbnail} />
      <RowText
        isTruncated
        title={event.title}
        details={joinDetails([formatEventSchedule(event, today), event.venue.name])}
        tags={listEditorTags(event)}
      />
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.tile },
  checkbox: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
