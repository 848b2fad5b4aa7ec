import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { setUpTimeZone } from '../../../test/timeZone';
import type { DateTimePickerProps } from '../types';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(
  props: Pick<DateTimePickerProps, 'mode' | 'value'> & Partial<DateTimePickerProps>,
) {
  const onConfirm = jest.fn();
  const createPicker = () => (
    <DateTimePicker title="Search date" onConfirm={onConfirm} onDismiss={jest.fn()} {...props} />
  );
  const { rerender } = render(createPicker(), { wrapper: PaperProvider });
  return { onConfirm, rerenderPicker: () => rerender(createPicker()) };
}

function getNativeProps() {
  const nativePicker = Platform.OS === 'ios' ? NativePicker : DateTimePickerAndroid.open;
  return (nativePicker as jest.Mock).mock.lastCall[0];
}

function selectLocalTime(localTime: string) {
  act(() => getNativeProps().onValueChange({}, new Date(localTime)));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Choose' }));
  }
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => jest.useRealTimers());

describe.each(['America/New_York', 'Asia/Tokyo'])('on a phone in %s', (timeZone) => {
  setUpTimeZone(timeZone);

  test('shows the given date and allows the whole of its first and last days', () => {
    renderPicker({
      mode: 'date',
      value: '2027-03-20',
      minimumDate: '2027-03-15',
      maximumDate: '2028-03-14',
    });

    const { value, minimumDate, maximumDate } = getNativeProps();
    expect(
      [value, minimumDate, maximumDate].map((date) => dayjs(date).format('YYYY-MM-DD HH:mm')),
    ).toEqual(['2027-03-20 12:00', '2027-03-15 00:00', '2028-03-14 23:59']);
  });

  test.each([
    ['date', '2027-03-20', '2027-04-10'],
    ['time', '10:00', '23:30'],
  ] as const)('confirms the %s as the picker displayed it', (mode, value, expected) => {
    const { onConfirm } = renderPicker({ mode, value });

    selectLocalTime('2027-04-10T23:30');

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });
});

test('does not reopen the Android dialog when its parent renders again', () => {
  const { rerenderPicker } = renderPicker({ mode: 'date', value: '2027-03-20' });

  rerenderPicker();

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('counts an Android dialog that fails to open as dismissed', () => {
  const onDismiss = jest.fn();
  renderPicker({ mode: 'date', value: '2027-03-20', onDismiss });

  getNativeProps().onError?.(new Error('no activity'));

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
