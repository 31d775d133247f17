import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's picker received. */
function openPicker(props) {
  render(<NativeTimePicker accessibilityLabel="Time" {...props} />);
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.calls[0][0];
  }
  fireEvent.press(screen.getByRole('button', { name: 'Time' }));
  return DateTimePickerAndroid.open.mock.calls[0][0];
}

test('the picker opens at the current time', () => {
  const { value } = openPicker({ value: '21:05' });

  expect([value.getHours(), value.getMinutes()]).toEqual([21, 5]);
});

test('a picked time is reported as HH:mm', () => {
  const onChange = jest.fn();

  openPicker({ value: '07:00', onChange }).onValueChange({}, new Date(2027, 0, 1, 6, 5));

  expect(onChange).toHaveBeenCalledWith('06:05');
});
