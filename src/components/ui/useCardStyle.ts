import type { StyleProp, ViewStyle } from 'react-native';

import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING, type SpacingName } from '@/theme/tokens';

export type CardOptions = {
  /** Tints the card. Without it, the card is a raised surface. */
  tone?: Tone;
  /** `list` has no vertical padding, for rows that bring their own. */
  density?: 'regular' | 'compact' | 'list';
  gap?: SpacingName;
};

export function useCardStyle({
  tone,
  density = 'regular',
  gap = 'none',
}: CardOptions): StyleProp<ViewStyle> {
  const styles = useStyles();
  const { colors } = useTheme();
  return [
    styles[density],
    tone ? { backgroundColor: colors.container[tone] } : styles.surface,
    { gap: SPACING[gap] },
  ];
}

const useStyles = createStylesHook((colors) => ({
  regular: { padding: SPACING.lg, borderRadius: RADIUS.card },
  compact: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.compactCard,
  },
  list: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
