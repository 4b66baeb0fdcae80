import { createContext } from 'react';
import type { View } from 'react-native';

import { useRequiredContext } from '@/services/useRequiredContext';

type ScrollViewport = {
  /** The visible height, which shrinks when the keyboard opens. Null before the first layout. */
  viewportHeight: number | null;
  scrollIntoView: (view: View | null) => void;
};

export const ScrollViewportContext = createContext<ScrollViewport | null>(null);

export function useScrollViewport(): ScrollViewport {
  return useRequiredContext(ScrollViewportContext, 'ScrollViewportContext');
}
