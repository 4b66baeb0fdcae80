import { compareStrings, createRange, groupBy } from '@/lib/arrays';

test('groupBy keeps the order of keys and of items', () => {
  const groups = groupBy(['bb', 'a', 'cc'], (text) => text.length);

  expect([...groups]).toEqual([
    [2, ['bb', 'cc']],
    [1, ['a']],
  ]);
});

test.each([
  [2, 5, [2, 3, 4]],
  [2, 2, []],
  [5, 2, []],
])('createRange from %i to %i returns %j', (start, end, expected) => {
  expect(createRange(start, end)).toEqual(expected);
});

test.each([
  ['A', 'B', -1],
  ['B', 'A', 1],
  ['A', 'A', 0],
  ['Z', 'a', -1],
])('compareStrings of %s and %s returns %i', (first, second, expected) => {
  expect(compareStrings(first, second)).toBe(expected);
});
