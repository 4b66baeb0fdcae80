import { formatShortWeekday, formatWeekday, WEEKDAYS } from '@/lib/weekday';

test('formatWeekday names the days from Monday', () => {
  expect(WEEKDAYS.map(formatWeekday).join(' ')).toBe(
    'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
  );
});

test('formatShortWeekday abbreviates to three letters', () => {
  expect(WEEKDAYS.map(formatShortWeekday).join(' ')).toBe('Mon Tue Wed Thu Fri Sat Sun');
});
