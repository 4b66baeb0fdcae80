import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FADE_CONFIG = { duration: 150 };

/** Fills its parent and fades in on mount. Reanimated skips the fade under Reduce Motion. */
export function FadeInView({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, FADE_CONFIG));
  }, [opacity]);

  return <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>{children}</Animated.View>;
}
