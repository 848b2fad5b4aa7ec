import { useEffect, useMemo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../components/form/DateTimeField';
import { SwitchField } from '../../../components/form/SwitchField';
import { Text } from '../../../components/primitives/Text';
import { formatDay, getWeekday } from '../../../utils/dates';
import { WeekdayField } from '../shared/WeekdayField';

import { listOccurrenceDates, MAX_OCCURRENCE_COUNT, type EventValues } from './eventValues';

interface FormProps {
  form: UseFormReturn<EventValues>;
}

/** The dates, the times and, when `canRepeat`, the repeat rule. A site has times only. */
export function ScheduleFields({ form, canRepeat }: FormProps & { canRepeat: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  const [kind, startDate, startTime, endTime, isRepeating] = useWatch({
    control,
    name: ['kind', 'startDate', 'startTime', 'endTime', 'repeat.isOn'],
  });
  const isSite = kind === 'site';

  return (
    <>
      {isSite ? (
        <Text color="textSecondary">{t('editor.events.siteHint')}</Text>
      ) : (
        <>
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label={t('editor.fields.startDate')}
          />
          <DateTimeField
            optional
            control={control}
            name="endDate"
            mode="date"
            label={t('editor.fields.endDate')}
            hint={t('editor.events.endDateHint')}
            minimumDate={startDate || undefined}
          />
        </>
      )}
      <DateTimeField
        optional
        control={control}
        name="startTime"
        mode="time"
        label={t('editor.fields.startTime')}
      />
      <DateTimeField
        optional
        control={control}
        name="endTime"
        mode="time"
        label={t('editor.fields.endTime')}
        hint={endTime && endTime < startTime ? t('editor.events.nextMorning') : undefined}
      />
      {canRepeat && !isSite && (
        <>
          <SwitchField
            control={control}
            name="repeat.isOn"
            label={t('editor.fields.repeat')}
            hint={t('editor.events.repeatHint')}
          />
          {isRepeating && <RepeatFields form={form} />}
        </>
      )}
    </>
  );
}

function RepeatFields({ form: { control, getValues, setValue } }: FormProps) {
  const { t } = useTranslation();
  const [startDate, weekdays, until] = useWatch({
    control,
    name: ['startDate', 'repeat.weekdays', 'repeat.until'],
  });
  const dates = useMemo(
    () => listOccurrenceDates(startDate, { weekdays, until }),
    [startDate, until, weekdays],
  );
  const [first, last] = [dates.at(0), dates.at(-1)];

  useEffect(() => {
    if (startDate && getValues('repeat.weekdays').length === 0) {
      setValue('repeat.weekdays', [getWeekday(startDate)]);
    }
  }, [getValues, setValue, startDate]);

  function describeDates() {
    if (!first || !last) return undefined;
    if (dates.length > MAX_OCCURRENCE_COUNT) return t('editor.events.tooManyOccurrences');
    return t('editor.events.occurrences', {
      count: dates.length,
      first: formatDay(first),
      last: formatDay(last, first),
    });
  }

  return (
    <>
      <WeekdayField control={control} name="repeat.weekdays" label={t('editor.events.repeatOn')} />
      <DateTimeField
        control={control}
        name="repeat.until"
        mode="date"
        label={t('editor.events.repeatUntil')}
        hint={describeDates()}
        minimumDate={startDate || undefined}
      />
    </>
  );
}
