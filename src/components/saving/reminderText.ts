import { isConfirmed, type SavedItem } from '../../api/savedEvents';
import type { Event, SavedEvent } from '../../api/types';
import { i18n } from '../../i18n';
import { formatRelativeDay, getLondonDateTime } from '../../utils/dates';

export function canHaveReminders({ kind, status, venue }: Event): boolean {
  return kind !== 'site' && status === 'published' && !venue.archived;
}

export function hasFailedReminder(item: SavedItem): boolean {
  return isConfirmed(item) && [item.startReminderState, item.endReminderState].includes('failed');
}

/** Describes each chosen reminder that is no longer pending. */
function listOutcomes({ event, reminder, startReminderState, endReminderState }: SavedEvent) {
  const isOneEmail = reminder === 'both' && event.startDate === event.endDate;
  const reminders = [
    { name: isOneEmail ? 'single' : 'start', state: startReminderState, choice: 'start' },
    { name: 'end', state: endReminderState, choice: 'end' },
  ] as const;
  return reminders
    .slice(0, isOneEmail ? 1 : 2)
    .filter(({ choice }) => reminder === 'both' || reminder === choice)
    .flatMap(({ name, state }) =>
      state === 'pending'
        ? []
        : i18n.t(`saved.outcomes.${state}`, { email: i18n.t(`saved.emails.${name}`) }),
    );
}

interface ReminderContext {
  today: string;
  emailRemindersOn: boolean;
  isOnline: boolean;
}

/** Says when the next email is due, and what became of any that is not, one fact to a line. */
export function describeReminders(
  item: SavedItem,
  { today, emailRemindersOn, isOnline }: ReminderContext,
): string {
  if (item.event.status === 'cancelled') return i18n.t('saved.notes.cancelled');
  if (item.event.venue.archived) return i18n.t('saved.notes.unlisted');
  if (!emailRemindersOn) return i18n.t('saved.notes.emailsOff');
  if (!isConfirmed(item)) return i18n.t(isOnline ? 'saved.notes.sending' : 'saved.notes.queued');

  const lines: string[] = listOutcomes(item);
  if (item.nextEmailAt) {
    const { date, time } = getLondonDateTime(item.nextEmailAt);
    lines.unshift(i18n.t('saved.notes.nextEmail', { day: formatRelativeDay(date, today), time }));
  }
  return lines.join('\n') || i18n.t('saved.notes.noEmail');
}
