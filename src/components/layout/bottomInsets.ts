import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/theme/tokens';

/** Returns the distance from the bottom of the window that clears the home bar. */
export function useSafeBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}

/** Returns the distance from the bottom of the window that clears the tab bar. */
export function useTabBarInset(): number {
  return useSafeBottomInset() + SIZE.tabBar + SPACING.lg;
}

/** Returns the padding that keeps the last row of the calling screen visible. */
export function useContentBottomInset(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const safeInset = useSafeBottomInset();
  const tabBarInset = useTabBarInset();
  return isInsideTabs ? tabBarInset : safeInset;
}
