import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { PressableCard } from '../../components/layout/Card';
import { EventHeading } from '../../components/listings/EventHeading';
import { getEventPicture, ListingImage } from '../../components/listings/ListingImage';
import { listEventTags } from '../../components/listings/eventTags';
import { TagList } from '../../components/primitives/Tag';
import { StarButton } from '../../components/saving/StarButton';
import { useLondonNow } from '../../components/useLondonNow';
import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';

const CARD_WIDTH = 272;
const MAX_TAG_COUNT = 2;
export const CAROUSEL_COVER_HEIGHT = 148;

function EventCard({ event }: { event: Event }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useLondonNow();
  return (
    <View style={styles.frame}>
      <PressableCard
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        style={styles.card}
        contentStyle={styles.content}
      >
        <ListingImage picture={getEventPicture(event)} size="cover" style={styles.cover} />
        <EventHeading event={event} style={styles.text} />
        <View style={styles.tags}>
          <TagList tags={listEventTags(event, now).slice(0, MAX_TAG_COUNT)} />
        </View>
      </PressableCard>
      <View style={styles.star}>
        <StarButton event={event} />
      </View>
    </View>
  );
}

/** Large cards that scroll sideways, out to the edges of the page. */
export function EventCarousel({ events }: { events: Event[] }) {
  return (
    <FlatList
      horizontal
      data={events}
      renderItem={({ item }) => <EventCard event={item} />}
      initialNumToRender={3}
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + spacing.md}
      decelerationRate="fast"
      style={listStyles.list}
      contentContainerStyle={listStyles.content}
    />
  );
}

const listStyles = StyleSheet.create({
  // The bottom padding leaves room for the cards' shadows.
  list: { flexGrow: 0, marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { width: CARD_WIDTH },
  // Cards share the height of the tallest, and the cover takes what the text leaves.
  card: { flexGrow: 1 },
  content: { flexDirection: 'column', alignItems: 'stretch', gap: 0, padding: 0 },
  cover: {
    flexGrow: 1,
    height: CAROUSEL_COVER_HEIGHT,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  text: { padding: spacing.md },
  tags: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: sizes.touchTarget + spacing.md,
  },
  star: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
