import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { OPACITY, SIZE } from '@/theme/tokens';

type TouchableProps = Omit<PressableProps, 'style' | 'disabled' | 'onPress'> & {
  'aria-label': string;
  /** Undefined disables the control. */
  onPress: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a name, the minimum touch target and a pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const isDisabled = pressableProps.onPress === undefined;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
