import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SavedItem } from '../../api/savedEvents';
import { Row } from '../rows/Row';

import { EventReminderSheet } from './EventReminderSheet';
import { canHaveReminders, hasFailedReminder } from './reminderText';
import { useReminderNote } from './useReminderNote';

/** A saved event's reminder choice and the state of its emails. A site has no such row. */
export function ReminderRow({ item }: { item: SavedItem }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEditable = canHaveReminders(item.event);
  return (
    <>
      <Row
        icon={isEditable ? 'notifications-outline' : 'notifications-off-outline'}
        tone={hasFailedReminder(item) ? 'warning' : 'primary'}
        title={t('saved.reminder', { choice: t(`saved.choices.${item.reminder}`) })}
        subtitle={useReminderNote(item)}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && <EventReminderSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
