import { fromPickerDate, toPickerDate, toPickerMaximum } from '@/device/pickerValue';
import { setTimeZone } from '@test/support/setTimeZone';

afterEach(() => {
  jest.useRealTimers();
});

test.each(['America/Los_Angeles', 'Africa/Cairo', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'converts a date to the picker and back in %s',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(fromPickerDate('date', toPickerDate('date', '2026-04-24'))).toBe('2026-04-24');
  },
);

test('keeps a time that daylight saving skips today', () => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date('2026-03-08T12:00') });

  expect(fromPickerDate('time', toPickerDate('time', '02:30'))).toBe('02:30');
});

test('sets no limit without a maximumDate', () => {
  expect(toPickerMaximum(undefined)).toBeUndefined();
});
