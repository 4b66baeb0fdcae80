import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '@/device/AndroidDateTimePicker';
import type { DateTimePickerProps } from '@/services/Services';
import { setTimeZone } from '@test/support/setTimeZone';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

const openDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => {
  openDialog.mockClear();
});

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: 'date',
    title: 'Exam date',
    value: '2026-03-10',
    timeFormat: '24h',
    onConfirm: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return { props, dialog: openDialog.mock.lastCall![0] };
}

test('opens on the given date', () => {
  setTimeZone('America/Los_Angeles');
  const { dialog } = renderPicker();
  expect(dialog.value.toDateString()).toBe('Tue Mar 10 2026');
});

test('confirms the local date at 00:30 in Asia/Dhaka', () => {
  setTimeZone('Asia/Dhaka');
  const { props, dialog } = renderPicker();
  dialog.onValueChange!(CHANGE_EVENT, new Date('2026-03-20T00:30+06:00'));
  expect(props.onConfirm).toHaveBeenCalledWith('2026-03-20');
});

test('confirms a time to the minute', () => {
  const { props, dialog } = renderPicker({ mode: 'time', value: '09:00' });
  dialog.onValueChange!(CHANGE_EVENT, new Date('2026-01-15T08:07'));
  expect(props.onConfirm).toHaveBeenCalledWith('08:07');
});

test('confirms nothing when the dialog is dismissed', () => {
  const { props, dialog } = renderPicker();
  dialog.onDismiss!();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('reports a dialog that fails to open as dismissed', () => {
  const { props, dialog } = renderPicker();
  dialog.onError!(new Error('No activity'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('stops at the end of maximumDate', () => {
  const { dialog } = renderPicker({ maximumDate: '2026-03-10' });
  expect(dialog.maximumDate).toEqual(new Date('2026-03-10T23:59:59.999'));
});

test.each([
  ['24h', true],
  ['12h', false],
] as const)('follows timeFormat %s', (timeFormat, is24Hour) => {
  const { dialog } = renderPicker({ mode: 'time', value: '14:00', timeFormat });
  expect(dialog).toMatchObject({ mode: 'time', is24Hour });
});

test('does not reopen the dialog on a re-render', () => {
  const { props } = renderPicker();
  screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);
  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  renderPicker({ mode: 'time', value: '09:00' });
  jest.mocked(DateTimePickerAndroid.dismiss).mockClear();
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
