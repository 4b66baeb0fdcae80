import { useDeferredValue } from 'react';

/**
 * Returns the first `initialCount` items on mount, and all of them in a background render, so that
 * a long list that is not virtualized does not delay its first paint.
 */
export function useDeferredTail<Item>(
  items: readonly Item[],
  initialCount: number,
): readonly Item[] {
  const isComplete = useDeferredValue(true, items.length > initialCount ? false : undefined);
  return isComplete ? items : items.slice(0, initialCount);
}
