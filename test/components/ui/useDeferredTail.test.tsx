import { renderHook } from '@testing-library/react-native';

import { useDeferredTail } from '@/components/ui/useDeferredTail';

function listRenderedValues(items: string[], initialCount: number) {
  const renderedValues: (readonly string[])[] = [];
  renderHook(() => renderedValues.push(useDeferredTail(items, initialCount)));
  return renderedValues;
}

test('renders initialCount items of a longer list, then all of them', () => {
  expect(listRenderedValues(['a', 'b', 'c'], 1)).toEqual([['a'], ['a', 'b', 'c']]);
});

test('renders a list of initialCount items once', () => {
  expect(listRenderedValues(['a', 'b'], 2)).toEqual([['a', 'b']]);
});
