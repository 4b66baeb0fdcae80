import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

export type RowPosition = { isFirst: boolean; isLast: boolean };

/** One item of a virtualized list. Consecutive items look like one card. */
export function CardRow({
  isFirst,
  isLast,
  children,
}: RowPosition & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: BORDER_WIDTH.regular,
    borderRightWidth: BORDER_WIDTH.regular,
  },
  first: {
    borderTopWidth: BORDER_WIDTH.regular,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: BORDER_WIDTH.regular,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
