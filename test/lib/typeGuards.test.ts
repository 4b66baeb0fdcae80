import { isIntegerInRange, isNonEmptyString, isObject, isOneOf } from '@/lib/typeGuards';

test('isObject rejects null and primitives', () => {
  expect([{}, null, undefined, 'text', 1].filter(isObject)).toEqual([{}]);
});

test('isNonEmptyString rejects the empty string and other types', () => {
  expect(['a', '', 1, null].filter(isNonEmptyString)).toEqual(['a']);
});

test('isIntegerInRange accepts only integers from min to max inclusive', () => {
  const values = [0, 1, 1.5, '2', 3, 4, NaN];

  expect(values.filter((value) => isIntegerInRange(value, 1, 3))).toEqual([1, 3]);
});

test('isOneOf compares without type coercion', () => {
  expect([1, '1', 3].filter((value) => isOneOf(value, [1, 2]))).toEqual([1]);
});
