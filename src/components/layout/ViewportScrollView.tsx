import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
} from 'react-native';

import { calculateScrollOffset } from '@/components/layout/calculateScrollOffset';
import { ScrollViewportContext } from '@/components/layout/ScrollViewportContext';

type ViewportScrollViewProps = ScrollViewProps & { ref?: Ref<ScrollView | null> };

/** A list lays out new rows over several frames, so a request is repeated for this long. */
const SCROLL_REQUEST_DURATION_MS = 500;

const GROWING_CONTENT_STYLE = { flexGrow: 1 };

/** A vertical ScrollView whose descendants can scroll themselves into view. */
export function ViewportScrollView({
  ref,
  contentContainerStyle,
  onScroll,
  children,
  ...scrollViewProps
}: ViewportScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  const lastRequestRef = useRef<{ view: View | null; timeMs: number }>({ view: null, timeMs: 0 });
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);

  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current);

  const scrollToView = useCallback(
    (view: View | null): void => {
      if (!view || !contentRef.current || viewportHeight === null) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewportBounds = { top: offsetRef.current, height: viewportHeight };
        scrollViewRef.current?.scrollTo({
          y: calculateScrollOffset({ top, height }, viewportBounds),
          animated: false,
        });
      });
    },
    [viewportHeight],
  );

  const viewport = useMemo(() => {
    function scrollIntoView(view: View | null): void {
      lastRequestRef.current = { view, timeMs: Date.now() };
      scrollToView(view);
    }
    return { viewportHeight, scrollIntoView };
  }, [viewportHeight, scrollToView]);

  function handleLayout(event: LayoutChangeEvent): void {
    setViewportHeight(event.nativeEvent.layout.height);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    offsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function handleContentSizeChange(): void {
    const { view, timeMs } = lastRequestRef.current;
    if (Date.now() - timeMs < SCROLL_REQUEST_DURATION_MS) {
      scrollToView(view);
    }
  }

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={GROWING_CONTENT_STYLE}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[GROWING_CONTENT_STYLE, contentContainerStyle]}
      >
        <ScrollViewportContext value={viewport}>{children}</ScrollViewportContext>
      </View>
    </ScrollView>
  );
}
