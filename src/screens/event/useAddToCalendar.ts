import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/types';
import { showToast } from '../../components/feedback/toast';
import { useServices } from '../../services/ServicesContext';

import { buildCalendarEntry } from './calendarEntry';

const RESULT_TONES = {
  added: 'success',
  duplicate: 'info',
  denied: 'error',
  unavailable: 'error',
} as const;

/** Returns a function that adds `event` to the device's calendar and reports the outcome. */
export function useAddToCalendar(event: Event) {
  const { t } = useTranslation();
  const { calendar, crashReporter, linking } = useServices();

  return async function addToCalendar(visitDate?: string) {
    try {
      const result = await calendar.addEntry(buildCalendarEntry(event, visitDate));
      const settingsAction = { label: t('common.openSettings'), onPress: linking.openSettings };
      showToast({
        tone: RESULT_TONES[result],
        message: t(`event.calendar.${result}`),
        action: result === 'denied' ? settingsAction : undefined,
      });
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ tone: 'error', message: t('event.calendar.failed') });
    }
  };
}
