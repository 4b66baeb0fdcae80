import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { View } from 'react-native';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { useScrollViewport } from '@/components/layout/ScrollViewportContext';

/** For a field without a text input: focusing it scrolls the returned ref's view into view. */
export function useScrollOnFocus(focusRef: Ref<FieldHandle> | undefined): RefObject<View | null> {
  const fieldRef = useRef<View>(null);
  const { scrollIntoView } = useScrollViewport();
  useImperativeHandle(focusRef, () => ({ focus: () => scrollIntoView(fieldRef.current) }));
  return fieldRef;
}
