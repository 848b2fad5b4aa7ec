import { useTranslation } from 'react-i18next';

import type { SavedItem } from '../../api/savedEvents';

import { ReminderSheet } from './ReminderSheet';
import { useReminderNote } from './useReminderNote';
import { useSaveActions } from './useSaveActions';

/** Changes the reminder of one saved event. It is open for as long as it is mounted. */
export function EventReminderSheet({ item, onClose }: { item: SavedItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { setReminder } = useSaveActions();
  return (
    <ReminderSheet
      visible
      title={t('saved.reminderTitle')}
      message={useReminderNote(item)}
      value={item.reminder}
      onSelect={(reminder) => setReminder(item.event, reminder)}
      onClose={onClose}
    />
  );
}
