import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { useContentBottomInset } from '@/components/layout/bottomInsets';
import { ViewportScrollView } from '@/components/layout/ViewportScrollView';
import { SCREEN_MARGIN } from '@/theme/tokens';

type ScreenListProps<Item> = FlashListProps<Item> & {
  /** The list scrolls to its top whenever this changes. */
  scrollResetKey?: string;
};

/** By default FlashList follows the first visible item, which scrolls on a filter or a reorder. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** A screen's only vertical scroller. Other content goes in the list header and footer. */
export function ScreenList<Item>({
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useContentBottomInset();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      renderScrollComponent={ViewportScrollView}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}
