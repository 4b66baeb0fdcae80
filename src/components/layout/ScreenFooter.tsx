import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSafeBottomInset } from '@/components/layout/bottomInsets';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

/** A bar for actions that stays below the screen's scroller. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeBottomInset();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
