import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { applyOpacity, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { OPACITY, RADIUS, SIZE, TIMING_CONFIG } from '@/theme/tokens';

type ProgressBarProps = { accessibleName: string; percent: number; tone?: Tone };

export function ProgressBar({
  accessibleName,
  percent,
  tone = 'primary',
}: ProgressBarProps): ReactNode {
  const fillColor = useTheme().colors.foreground[tone];
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`, TIMING_CONFIG) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibleName}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: applyOpacity(fillColor, OPACITY.track) }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fillColor }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZE.progressBar, borderRadius: RADIUS.full, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.full },
});
