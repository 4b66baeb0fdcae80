import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getButtonColors, type ButtonVariant } from '@/components/ui/getButtonColors';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS } from '@/theme/tokens';

type IconButtonProps = {
  accessibleName: string;
  icon: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
};

export function IconButton({
  accessibleName,
  icon,
  variant = 'surface',
  tone = 'primary',
  onPress,
}: IconButtonProps): ReactNode {
  const { backgroundColor, contentColor } = getButtonColors(useTheme().colors, variant, tone);
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} color={contentColor} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.full },
});
