import type { SavedItem } from '../../api/savedEvents';
import { useIsOnline } from '../../stores/connectivity';
import { useSessionStore } from '../../stores/session';
import { useLondonNow } from '../useLondonNow';

import { describeReminders } from './reminderText';

export function useReminderNote(item: SavedItem): string {
  const today = useLondonNow().date;
  const isOnline = useIsOnline();
  const emailRemindersOn = useSessionStore((state) => state.user?.emailRemindersOn ?? true);
  return describeReminders(item, { today, emailRemindersOn, isOnline });
}
