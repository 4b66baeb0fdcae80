import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Gradient } from '@/components/layout/Gradient';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';

type ScreenProps = {
  /** Replaces the mint color of the gradient. */
  tone?: Tone;
  children: ReactNode;
};

const GRADIENT_HEIGHT = 320;

/** The root of every screen: background, safe area and keyboard avoidance. */
export function Screen({ tone, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoider style={styles.screen}>
      <Gradient
        color={tone ? colors.container[tone] : colors.gradientTop}
        style={styles.gradient}
      />
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { backgroundColor: colors.background },
  gradient: { top: 0, height: GRADIENT_HEIGHT },
  content: { flex: 1 },
}));
