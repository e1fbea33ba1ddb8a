import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../types';
import { DateTimePicker } from './DateTimePicker';

jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: object) => jest.requireActual('react').createElement('View', { ...props, testID: 'picker' }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(platform: 'android' | 'ios', overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = { mode: 'time' as const, title: 'Start', value: '08:00', onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker {...props} {...overrides} />);
  return props;
}

beforeEach(() => jest.clearAllMocks());

test('iOS confirms the last selected time on Done', () => {
  const { onConfirm } = renderPicker('ios');

  fireEvent(screen.getByTestId('picker'), 'valueChange', {}, new Date(2021, 0, 15, 21, 5));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(jest.mocked(onConfirm).mock.calls).toEqual([['21:05']]);
});

test('the date limits include their whole local days', () => {
  renderPicker('ios', { mode: 'date', value: '2027-01-05', minDate: '2027-01-01', maxDate: '2027-01-11' });

  expect(screen.getByTestId('picker').props).toMatchObject({
    minimumDate: new Date(2027, 0, 1),
    maximumDate: new Date(2027, 0, 11, 23, 59, 59, 999),
  });
});

test('Android confirms the date of its dialog', () => {
  const { onConfirm } = renderPicker('android', { mode: 'date', value: '2027-01-05' });

  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.({} as never, new Date(2027, 0, 9));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-09');
});

test('a render of the screen does not reset the Android dialog', () => {
  const props = renderPicker('android');

  screen.rerender(<DateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('unmounting closes the Android dialog', () => {
  renderPicker('android');

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
