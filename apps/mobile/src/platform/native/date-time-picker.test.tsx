import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="system-picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

// The picker renders here without a navigator.
jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function renderPicker(mode, value) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<NativeDateTimePicker mode={mode} title="Pick" value={value} {...callbacks} />);
  return callbacks;
}

function getAndroidDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function pickDate(date) {
  if (Platform.OS === 'android') return getAndroidDialogOptions().onValueChange({}, date);
  fireEvent(screen.getByTestId('system-picker'), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

describe('NativeDateTimePicker', () => {
  it.each([
    ['date', '2000-01-01', '2004-02-29'],
    ['time', '10:00', '23:45'],
  ])('returns the picked %s as wall-clock text', (mode, value, expected) => {
    const { onConfirm } = renderPicker(mode, value);

    pickDate(new Date(2004, 1, 29, 23, 45));

    expect(onConfirm).toHaveBeenCalledWith(expected);
  });

  if (Platform.OS === 'ios') {
    it('returns the step that the wheel shows for a time between two steps', () => {
      const { onConfirm } = renderPicker('time', '18:09');

      fireEvent.press(screen.getByRole('button', { name: 'Done' }));

      expect(onConfirm).toHaveBeenCalledWith('18:05');
    });
  }

  if (Platform.OS === 'android') {
    it('offers dates before 1970', () => {
      renderPicker('date', '2000-01-01');

      expect(getAndroidDialogOptions().minimumDate.getFullYear()).toBe(1900);
    });

    it('cancels when the dialog cannot open', () => {
      const { onCancel } = renderPicker('time', '10:00');

      getAndroidDialogOptions().onError(new Error('No current activity'));

      expect(onCancel).toHaveBeenCalledTimes(1);
    });
  }
});
