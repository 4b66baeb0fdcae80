import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import alphaRampImage from '../../../assets/images/alpha-ramp.png';

type GradientProps = { color: string; style: StyleProp<ViewStyle> };

/** Fades from `color` at the top to transparent at the bottom, across the parent's width. */
export function Gradient({ color, style }: GradientProps): ReactNode {
  return (
    <View aria-hidden style={[styles.container, style]}>
      <Image
        source={alphaRampImage}
        tintColor={color}
        resizeMode="stretch"
        fadeDuration={0}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});
