import { formatDuration, formatTwoDigits, splitMinutes, toDecimalHours } from '@/lib/duration';

test('splitMinutes does not wrap at 24 hours', () => {
  expect(splitMinutes(1505)).toEqual({ hours: 25, minutes: 5 });
});

test('formatTwoDigits pads and never truncates', () => {
  expect([5, 45, 120].map(formatTwoDigits)).toEqual(['05', '45', '120']);
});

test.each([
  [0, '0 h'],
  [45, '45 min'],
  [90, '1 h 30 min'],
  [240, '4 h'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [450, 2, 7.5],
  [100, 1, 1.7],
  [100, 2, 1.67],
])('converts %i minutes with decimalCount %i to %d hours', (minutes, decimalCount, expected) => {
  expect(toDecimalHours(minutes, decimalCount)).toBe(expected);
});
