import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { Field } from '../../components/form/Field';
import { PickerButton } from '../../components/form/PickerButton';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/primitives/Text';
import { useServices } from '../../services/ServicesContext';
import { useSearchStore } from '../../stores/searchState';
import { clampDate, formatFullDate } from '../../utils/dates';
import { formatEventDates, formatEventTimes } from '../../utils/eventLabels';
import { joinDetails } from '../../utils/text';

import { getVisitRange } from './calendarEntry';

interface VisitDateSheetProps {
  event: Event;
  /** `visitDate` is undefined for the whole run. The sheet closes when the promise settles. */
  onChoose: (visitDate?: string) => Promise<void>;
  onClose: () => void;
}

/** Asks which day of a run goes in the calendar. The default is the search date, within the run. */
export function VisitDateSheet({ event, onChoose, onClose }: VisitDateSheetProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useSearchStore((state) => state.today);
  const searchDate = useSearchStore((state) => state.date);
  const { firstDate, lastDate } = getVisitRange(event, today);
  const [visitDate, setVisitDate] = useState(clampDate(searchDate, firstDate, lastDate));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('event.calendar.day');

  return (
    <>
      <Sheet visible title={t('event.calendar.chooseTitle')} onClose={onClose}>
        <Field label={label}>
          <PickerButton
            label={label}
            text={joinDetails([formatFullDate(visitDate), formatEventTimes(event)])}
            placeholder={t('common.form.chooseDate')}
            icon="calendar-outline"
            onPress={() => setIsPickerOpen(true)}
          />
        </Field>
        <Button
          label={t('event.calendar.addDay')}
          onPress={() => onChoose(visitDate).then(onClose)}
        />
        {event.kind !== 'site' && (
          <>
            <Button
              variant="secondary"
              label={t('event.calendar.addRun')}
              onPress={() => onChoose().then(onClose)}
            />
            <Text variant="meta" color="textSecondary" centered>
              {t('event.calendar.runHint', { dates: formatEventDates(event) })}
            </Text>
          </>
        )}
      </Sheet>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={visitDate}
          minimumDate={firstDate}
          maximumDate={lastDate}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            setVisitDate(date);
          }}
        />
      )}
    </>
  );
}
