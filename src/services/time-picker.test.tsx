import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('../../libs/components', () => ({
  Button: require('react-native').Pressable,
}));

const onChange = jest.fn();

/** Returns the props that the native picker receives. */
function openPicker() {
  render(
    <TimePicker
      value="20:30"
      displayValue="8:30 PM"
      label="Time"
      language="fa"
      is24Hour={false}
      onChange={onChange}
    />,
  );
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.calls[0][0];
  }
  fireEvent.press(screen.getByLabelText('Time, 8:30 PM'));
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

test('shows the value independently of the device zone', () => {
  expect(openPicker()).toMatchObject({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T20:30:00Z'),
  });
});

test("uses the app's hour cycle", () => {
  expect(openPicker()).toMatchObject(
    Platform.OS === 'ios' ? { locale: 'fa@hours=h12' } : { is24Hour: false },
  );
});

test('reports the selection as HH:mm', () => {
  openPicker().onValueChange?.({} as never, new Date('2000-01-01T05:07:00Z'));
  expect(onChange).toHaveBeenCalledWith('05:07');
});
