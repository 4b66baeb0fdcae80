import {
  formatDateRange,
  formatLongDate,
  formatShortDate,
  formatShortMonth,
} from '@/lib/dateFormat';

const TODAY = '2026-03-10';

test.each([
  ['2026-03-20', 'Fri, 20 Mar'],
  ['2028-02-29', 'Tue, 29 Feb 2028'],
])('formatShortDate formats %s as %s', (date, expected) => {
  expect(formatShortDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2026-03-20', 'Friday, 20 March'],
  ['2025-12-31', 'Wednesday, 31 December 2025'],
])('formatLongDate formats %s as %s', (date, expected) => {
  expect(formatLongDate(date, TODAY)).toBe(expected);
});

test('formatShortMonth abbreviates the month', () => {
  expect(formatShortMonth('2026-03-01')).toBe('Mar');
});

test.each([
  ['2026-03-09', '2026-03-15', '9–15 Mar'],
  ['2026-03-30', '2026-04-05', '30 Mar – 5 Apr'],
  ['2025-03-10', '2025-03-16', '10–16 Mar 2025'],
  ['2025-03-31', '2025-04-06', '31 Mar – 6 Apr 2025'],
  ['2025-12-29', '2026-01-04', '29 Dec 2025 – 4 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan 2027'],
])('formatDateRange formats %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange({ start, end }, TODAY)).toBe(expected);
});
