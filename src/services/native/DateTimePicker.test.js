import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2030, 0, 1);
const DIALOG_COUNT = Platform.OS === 'android' ? 1 : 0;

function buildPicker(props) {
  return (
    <DateTimePicker
      mode="date"
      value={new Date()}
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
}

function pickDate() {
  const { onValueChange } =
    Platform.OS === 'ios' ? screen.root.props : DateTimePickerAndroid.open.mock.lastCall[0];
  onValueChange({ nativeEvent: {} }, PICKED_DATE);
}

beforeEach(() => jest.clearAllMocks());

it('passes the picked date to the latest onChange', () => {
  const onChange = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker({ onChange }));

  pickDate();

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

it('calls onClose after a pick in a dialog, and not in an inline picker', () => {
  const onClose = jest.fn();
  render(buildPicker({ onClose }));

  pickDate();

  expect(onClose).toHaveBeenCalledTimes(DIALOG_COUNT);
});

it('does not open the dialog again on a later render', () => {
  render(buildPicker());

  screen.rerender(buildPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(DIALOG_COUNT);
});
