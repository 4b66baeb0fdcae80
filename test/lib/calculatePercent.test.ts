import { calculatePercent } from '@/lib/calculatePercent';

test.each([
  [0, 600, 0],
  [240, 600, 40],
  [29, 100, 29],
  [599, 600, 99],
  [600, 600, 100],
  [720, 600, 100],
  [60, 0, 0],
])('%i of %i is %i percent', (value, total, expected) => {
  expect(calculatePercent(value, total)).toBe(expected);
});
