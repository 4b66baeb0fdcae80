import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getButtonColors, type ButtonVariant } from '@/components/ui/getButtonColors';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADIUS, SIZE, SPACING } from '@/theme/tokens';

type ButtonProps = {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  isCompact?: boolean;
  onPress: () => void;
};

export function Button({
  label,
  accessibleName = label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isCompact,
  onPress,
}: ButtonProps): ReactNode {
  const { backgroundColor, contentColor } = getButtonColors(useTheme().colors, variant, tone);
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {icon && <Icon name={icon} color={contentColor} size={isCompact ? 'sm' : 'md'} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={contentColor} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.control,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  compact: { gap: SPACING.xs, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
});
