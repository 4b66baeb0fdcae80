import { formatCount, formatInteger } from '@/lib/numberFormat';

test.each([
  [999, '999'],
  [1000, '1,000'],
  [1234567, '1,234,567'],
])('formatInteger formats %i as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});

test.each([
  [0, 'topic', '0 topics'],
  [1, 'topic', '1 topic'],
  [1, 'timetable slot', '1 timetable slot'],
  [2, 'day', '2 days'],
  [1000, 'note', '1,000 notes'],
])('formatCount formats %i and %s as %s', (count, singular, expected) => {
  expect(formatCount(count, singular)).toBe(expected);
});

test('formatCount uses an irregular plural', () => {
  expect(formatCount(2, 'class', 'classes')).toBe('2 classes');
});
