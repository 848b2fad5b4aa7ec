import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SavedItem } from '../../api/savedEvents';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { EventReminderSheet } from '../../components/saving/EventReminderSheet';
import { createThemedStyles, radii, sizes, spacing } from '../../styles/theme';

/** Shows a saved event's reminder choice at the size of a tag, inside a full touch target. */
export function ReminderChip({ item }: { item: SavedItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const choice = t(`saved.choices.${item.reminder}`);
  const icon = item.reminder === 'none' ? 'notifications-off-outline' : 'notifications-outline';
  return (
    <>
      <Touchable
        aria-label={t('saved.reminderFor', { title: item.event.title, choice })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={styles.chip}>
          <Icon name={icon} size="xs" />
          <Text variant="tag">{choice}</Text>
          <Icon name="chevron-down" size="xs" />
        </View>
      </Touchable>
      {isSheetOpen && <EventReminderSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
    backgroundColor: tones.neutral.tint,
  },
}));
