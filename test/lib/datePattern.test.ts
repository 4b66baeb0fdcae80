import { createRange } from '@/lib/arrays';
import { DATE_PATTERN_SOURCE } from '@/lib/datePattern';
import { formatTwoDigits } from '@/lib/duration';

const DATE_PATTERN = new RegExp(`^${DATE_PATTERN_SOURCE}$`);

function isMatch(text: string) {
  return DATE_PATTERN.test(text);
}

function isExistingDate(text: string) {
  return new Date(text).toJSON() === `${text}T00:00:00.000Z`;
}

test.each([2026, 2028])('agrees with Date on each two-digit month and day of %i', (year) => {
  const numbers = createRange(0, 100).map(formatTwoDigits);
  const texts = numbers.flatMap((month) => numbers.map((day) => `${year}-${month}-${day}`));
  expect(texts.filter(isMatch)).toEqual(texts.filter(isExistingDate));
});

test('agrees with Date on 29 February of each year from 1000 to 9999', () => {
  const texts = createRange(1000, 10_000).map((year) => `${year}-02-29`);
  expect(texts.filter(isMatch)).toEqual(texts.filter(isExistingDate));
});

test.each(['0999-01-01', '0996-02-29', '0400-02-29'])('rejects %s, before year 1000', (text) => {
  expect(isMatch(text)).toBe(false);
});
