import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { radii, sizes, spacing } from '../../styles/theme';
import { PressableCard } from '../layout/Card';
import { TagList, type TagProps } from '../primitives/Tag';
import { StarButton } from '../saving/StarButton';
import { useLondonNow } from '../useLondonNow';

import { EventHeading } from './EventHeading';
import { getEventPicture, ListingImage } from './ListingImage';
import { listEventTags } from './eventTags';

export interface EventRowProps {
  event: Event;
  /** False on the venue's own screen, where the row names the event's kind instead. */
  showVenue?: boolean;
  /** Replaces the default tags. */
  tags?: TagProps[];
  /** Replaces the star at the end of the row. */
  accessory?: ReactNode;
  /** Controls below the row. */
  footer?: ReactNode;
  /** Called before Event detail opens. */
  onOpen?: () => void;
}

/** An event in a list. Pressing it opens Event detail. */
export const EventRow = memo(function EventRow({
  event,
  showVenue = true,
  tags,
  accessory = <StarButton event={event} />,
  footer,
  onOpen,
}: EventRowProps) {
  const navigation = useNavigation();
  const now = useLondonNow();

  function openEvent() {
    onOpen?.();
    navigation.navigate('Event', { eventId: event.id });
  }

  return (
    <PressableCard onPress={openEvent} accessory={accessory} footer={footer}>
      <ListingImage picture={getEventPicture(event)} size="thumbnail" style={styles.thumbnail} />
      <View style={styles.text}>
        <EventHeading event={event} showVenue={showVenue} />
        <TagList tags={tags ?? listEventTags(event, now, showVenue)} />
      </View>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.tile },
  text: { flex: 1, gap: spacing.xs },
});
