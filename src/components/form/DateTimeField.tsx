import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/ServicesContext';
import type { DateTimePickerProps } from '../../services/types';
import { formatFullDate } from '../../utils/dates';
import { useLondonNow } from '../useLondonNow';

import { Field, type FormFieldProps } from './Field';
import { PickerButton } from './PickerButton';

const DEFAULT_TIME = '10:00';

type DateTimeFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>;

/** A `YYYY-MM-DD` or `HH:MM` value, or '' for none, chosen in the platform's picker. */
export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  mode,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateTimeFieldProps<Values>) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useLondonNow().date;
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string = field.value;
  const isDate = mode === 'date';
  const defaultDate = minimumDate && minimumDate > today ? minimumDate : today;

  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <PickerButton
        label={fieldProps.label}
        text={isDate && value ? formatFullDate(value) : value}
        placeholder={t(isDate ? 'common.form.chooseDate' : 'common.form.chooseTime')}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.optional ? () => field.onChange('') : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || (isDate ? defaultDate : DEFAULT_TIME)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(chosenValue) => {
            setIsOpen(false);
            field.onChange(chosenValue);
          }}
        />
      )}
    </Field>
  );
}
