import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';

import markImage from '../../../assets/icon/mark.png';

const CORNER_RATIO = 0.29;

export function AppLogo({ size }: { size: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { width: size, borderRadius: size * CORNER_RATIO }]}>
      <Image
        source={markImage}
        tintColor={colors.foreground.inverse}
        resizeMode="contain"
        style={styles.mark}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.foreground.primary,
  },
  mark: { width: '56%', height: '56%' },
}));
