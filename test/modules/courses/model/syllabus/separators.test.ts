import {
  COMMA,
  DASH,
  isSeparatedList,
  SENTENCE_END,
  splitAtSeparator,
} from '@/modules/courses/model/syllabus/separators';

test.each(['A – B', 'A– B', 'A - B', 'A- B', 'A -B'])('splits %j at the dash', (text) => {
  expect(splitAtSeparator(text, DASH).map((part) => part.trim())).toEqual(['A', 'B']);
});

test.each([
  ['On-page SEO', DASH],
  ['ls -l', DASH],
  ['Single- and multi-user', DASH],
  ['10,000 rows', COMMA],
  ['Mail (SMTP (25, 587), IMAP)', COMMA],
  ['Hub vs. Switch', SENTENCE_END],
  ['ASP.NET', SENTENCE_END],
])('keeps %j whole', (text, separator) => {
  expect(splitAtSeparator(text, separator)).toEqual([text]);
});

test('splits at a hyphen and a space before lower case', () => {
  expect(splitAtSeparator('Paging- swapping', DASH)).toEqual(['Paging', 'swapping']);
});

test('splits after a bracket that is never closed', () => {
  expect(splitAtSeparator('A (B,C', COMMA)).toEqual(['A (B', 'C']);
});

test.each([
  ['A, B', false],
  ['A, B; C', true],
])('isSeparatedList(%j) is %s', (text, expected) => {
  expect(isSeparatedList(text)).toBe(expected);
});
