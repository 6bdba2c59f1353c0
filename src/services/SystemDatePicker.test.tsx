import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SystemDatePicker } from './SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function renderPicker(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    value: '2026-03-15',
    accessibilityLabel: 'Date',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  render(<SystemDatePicker {...props} />);
  return props;
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the iOS calendar reports the local date of a selection', () => {
  const { onChange } = renderPicker('ios');

  fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, new Date(2026, 1, 28, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2026-02-28');
});

test('the Android dialog opens on local midnight of the value', () => {
  renderPicker('android');

  expect(getDialogOptions().value).toEqual(new Date(2026, 2, 15));
});

test('confirming the Android dialog reports the date and closes the picker', () => {
  const { onChange, onClose } = renderPicker('android');

  getDialogOptions().onValueChange({}, new Date(2026, 0, 2));

  expect(onChange).toHaveBeenCalledWith('2026-01-02');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('cancelling the Android dialog closes the picker without a change', () => {
  const { onChange, onClose } = renderPicker('android');

  getDialogOptions().onDismiss();

  expect(onChange).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a render with new callbacks does not reopen the Android dialog', () => {
  const props = renderPicker('android');

  screen.rerender(<SystemDatePicker {...props} onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('selects the highlighted day when the iOS calendar opens', () => {
  const { onChange } = renderPicker('ios');

  expect(onChange).toHaveBeenCalledWith('2026-03-15');
});
