import { useTranslation } from 'react-i18next';

import { useUpdateProfile } from '../../api/profile';
import type { Event, User } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline, useConnectivityStore } from '../../stores/connectivity';
import { recordLastChanceOffer } from '../../stores/lastChanceOffer';
import { getDaysBetween, getLondonDateTime } from '../../utils/dates';
import { showErrorToast, showToast } from '../feedback/toast';

import { canHaveReminders } from './reminderText';

const MIN_RUN_DAY_COUNT = 14;
const NOTICE_DAY_COUNT = 7;

/** Reports whether switching Last chance on would bring `user` an email about `event`. */
function wouldGetLastChanceEmail(user: User, event: Event, today: string): boolean {
  return (
    user.emailRemindersOn &&
    canHaveReminders(event) &&
    getDaysBetween(event.startDate, event.endDate) + 1 >= MIN_RUN_DAY_COUNT &&
    getDaysBetween(today, event.endDate) > NOTICE_DAY_COUNT
  );
}

/** Returns a function that offers Last chance emails the first time a member saves a long run. */
export function useLastChanceOffer() {
  const { t } = useTranslation();
  const { clock, storage } = useServices();
  const { mutateAsync: updateProfile } = useUpdateProfile();

  async function acceptOffer() {
    try {
      await updateProfile({ endingSoonEmailsOn: true });
      showToast({ message: t('saved.lastChance.accepted') });
    } catch (error) {
      showErrorToast(error);
    }
  }

  return async function offerLastChance(user: User, event: Event) {
    const canAccept = !user.endingSoonEmailsOn && selectIsOnline(useConnectivityStore.getState());
    const today = getLondonDateTime(clock.now()).date;
    if (!canAccept || !wouldGetLastChanceEmail(user, event, today)) return;
    if (await recordLastChanceOffer(storage, user.id)) {
      showToast({
        message: t('saved.lastChance.offer'),
        action: { label: t('saved.lastChance.accept'), onPress: acceptOffer },
      });
    }
  };
}
