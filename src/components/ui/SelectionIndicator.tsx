import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPRING_CONFIG } from '@/theme/tokens';

type SelectionIndicatorProps = { selectedIndex: number; optionCount: number };

/** Slides behind the selected option. The parent's options must have equal widths. */
export function SelectionIndicator({
  selectedIndex,
  optionCount,
}: SelectionIndicatorProps): ReactNode {
  const styles = useStyles();
  const widthPercent = 100 / optionCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withSpring(`${selectedIndex * widthPercent}%`, SPRING_CONFIG),
  }));
  return <Animated.View style={[styles.indicator, { width: `${widthPercent}%` }, positionStyle]} />;
}

const useStyles = createStylesHook((colors) => ({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.container.primary,
  },
}));
