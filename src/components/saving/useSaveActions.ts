import { useTranslation } from 'react-i18next';

import type { SavedItem } from '../../api/savedEvents';
import type { Event, ReminderChoice, User } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { enqueueSave, enqueueUnsave } from '../../stores/saveQueue';
import { useSessionStore } from '../../stores/session';
import { showToast } from '../feedback/toast';

import { useLastChanceOffer } from './useLastChanceOffer';

/** Returns the member's changes to saved events. Each resolves once queued, and never rejects. */
export function useSaveActions() {
  const { t } = useTranslation();
  const { storage, haptics, crashReporter } = useServices();
  const offerLastChance = useLastChanceOffer();

  /** Reads the member when it runs, because a guest's save runs after sign-in. */
  async function queueChange(enqueue: (user: User) => Promise<void>) {
    const { user } = useSessionStore.getState();
    try {
      if (user) await enqueue(user);
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: t('saved.storageFailed'), tone: 'error' });
    }
  }

  function saveEvent(event: Event) {
    haptics.playLightImpact();
    return queueChange(async (user) => {
      await enqueueSave(storage, user, event);
      offerLastChance(user, event).catch(crashReporter.reportError);
    });
  }

  function setReminder(event: Event, reminder: ReminderChoice) {
    return queueChange((user) => enqueueSave(storage, user, event, reminder));
  }

  function unsaveEvent({ event, reminder }: SavedItem) {
    return queueChange(async (user) => {
      await enqueueUnsave(storage, user.id, event.id);
      // Undo belongs to the member who unsaved, even if the account changes under the toast.
      const restoreEvent = () => queueChange(() => enqueueSave(storage, user, event, reminder));
      showToast({
        message: t('saved.removed'),
        action: { label: t('common.undo'), onPress: restoreEvent },
      });
    });
  }

  return { saveEvent, setReminder, unsaveEvent };
}
