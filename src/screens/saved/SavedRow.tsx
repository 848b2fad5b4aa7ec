import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedItem } from '../../api/savedEvents';
import { PressableCard } from '../../components/layout/Card';
import { EventHeading } from '../../components/listings/EventHeading';
import { getEventPicture, ListingImage } from '../../components/listings/ListingImage';
import { Tag } from '../../components/primitives/Tag';
import { StarButton } from '../../components/saving/StarButton';
import { canHaveReminders, hasFailedReminder } from '../../components/saving/reminderText';
import { useSaveActions } from '../../components/saving/useSaveActions';
import { useLondonNow } from '../../components/useLondonNow';
import { radii, sizes, spacing, typography } from '../../styles/theme';
import { getEventStatusLabel } from '../../utils/eventLabels';

import { ReminderChip } from './ReminderChip';
import { SwipeToUnsave } from './SwipeToUnsave';
import { isPastEvent } from './savedSections';

export const SavedRow = memo(function SavedRow({ item }: { item: SavedItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useLondonNow();
  const { unsaveEvent } = useSaveActions();
  const { event } = item;
  const status = getEventStatusLabel(event, now);
  // "Finished" would only repeat the Past heading.
  const showStatus = !canHaveReminders(event) || !isPastEvent(event, now.date);

  const controls = (
    <>
      <View style={styles.tags}>
        {canHaveReminders(event) && <ReminderChip item={item} />}
        {event.kind === 'site' && !status && <Tag tone="site" label={t('catalog.kinds.site')} />}
        {status && showStatus && <Tag {...status} />}
        {hasFailedReminder(item) && <Tag tone="error" label={t('saved.emailFailed')} />}
      </View>
      <View style={styles.star}>
        <StarButton event={event} />
      </View>
    </>
  );

  return (
    <SwipeToUnsave onUnsave={() => unsaveEvent(item)}>
      <PressableCard
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
        footer={controls}
        style={styles.card}
        contentStyle={styles.content}
      >
        <ListingImage picture={getEventPicture(event)} size="thumbnail" style={styles.thumbnail} />
        <EventHeading event={event} style={styles.text} />
      </PressableCard>
    </SwipeToUnsave>
  );
});

const THUMBNAIL_COLUMN_WIDTH = sizes.thumbnail + 2 * spacing.md;
const STAR_COLUMN_WIDTH = sizes.touchTarget + spacing.xs;
const TAG_ROW_HEIGHT = typography.tag.lineHeight + 2 * spacing.xs + spacing.md;

// The chip and star cannot nest in the card's button, so they overlap space that it leaves free.
const styles = StyleSheet.create({
  card: { minHeight: THUMBNAIL_COLUMN_WIDTH },
  content: {
    paddingLeft: THUMBNAIL_COLUMN_WIDTH,
    paddingRight: STAR_COLUMN_WIDTH,
    paddingBottom: spacing.xs + TAG_ROW_HEIGHT,
  },
  thumbnail: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.tile,
  },
  text: { flex: 1 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    marginLeft: THUMBNAIL_COLUMN_WIDTH,
    marginRight: STAR_COLUMN_WIDTH,
    marginTop: -TAG_ROW_HEIGHT,
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  star: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.xs,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
