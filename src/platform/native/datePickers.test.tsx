import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import AndroidDatePicker from './AndroidDatePicker';
import IosDatePicker from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function buildProps() {
  return {
    value: '2027-03-01',
    language: 'en',
    confirmLabel: 'OK',
    cancelLabel: 'Cancel',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => openDialog.mockClear());

test('the Android dialog opens at local midnight of the value', () => {
  render(<AndroidDatePicker {...buildProps()} />);

  expect(openDialog.mock.lastCall[0].value).toEqual(new Date(2027, 2, 1));
});

test('the Android dialog confirms the local calendar day', () => {
  const props = buildProps();
  render(<AndroidDatePicker {...props} />);

  openDialog.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 5, 0, 10));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-05');
});

test('the Android dialog is not reopened when its parent renders', () => {
  render(<AndroidDatePicker {...buildProps()} />);

  screen.rerender(<AndroidDatePicker {...buildProps()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the iOS calendar confirms the selected day', () => {
  const props = buildProps();
  render(<IosDatePicker {...props} />);

  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, new Date(2027, 2, 5, 23, 50));
  fireEvent.press(screen.getByText('OK'));

  expect(props.onConfirm).toHaveBeenCalledWith('2027-03-05');
});
