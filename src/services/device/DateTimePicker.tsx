import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../styles/theme';
import { PickerDialog } from '../PickerDialog';
import type { DateTimePickerProps } from '../types';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Carries a time value. No time zone changes its clocks on this date. */
const TIME_BASE_DATE = '2001-01-10';
const MONDAY = 1;

/** Converts to dates in the device's time zone: the `timeZoneName` prop can crash on iOS. */
function getNativeOptions({ mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  return {
    mode,
    value: dayjs(mode === 'date' ? `${value}T12:00` : `${TIME_BASE_DATE}T${value}`).toDate(),
    minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
    maximumDate: maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined,
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  const { mode } = props;
  const confirmDate = useEffectEvent((date: Date) =>
    props.onConfirm(dayjs(date).format(VALUE_FORMATS[mode])),
  );
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const getOptions = useEffectEvent(() => getNativeOptions(props));

  // The library's component reopens the dialog, and resets its selection, on each new callback.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
      // Otherwise the library drops the error, and the field could never open its picker again.
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onDismiss } = props;
  const theme = useTheme();
  const options = getNativeOptions(props);
  const [selectedDate, setSelectedDate] = useState(options.value);
  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(dayjs(selectedDate).format(VALUE_FORMATS[mode]))}
      onDismiss={onDismiss}
    >
      <NativeDateTimePicker
        {...options}
        value={selectedDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale="en-GB"
        accentColor={theme.colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerDialog>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
