import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';

import markImage from '../../../assets/icon/mark.png';

/** The leaf of the app icon, sized for the filled tile that contains it. */
export function AppMark(): ReactNode {
  const { inverse } = useTheme().colors.foreground;
  return (
    <Image
      aria-hidden
      source={markImage}
      tintColor={inverse}
      resizeMode="contain"
      fadeDuration={0}
      style={styles.mark}
    />
  );
}

const styles = StyleSheet.create({
  mark: { width: '56%', height: '56%' },
});
