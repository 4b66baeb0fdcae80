import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/theme/tokens';

type RowProps = ViewProps & {
  gap?: SpacingName;
  /** Pushes the first and last child to the edges. */
  isJustified?: boolean;
  /** Moves children that do not fit to the next line. */
  canWrap?: boolean;
  /** The gap between wrapped lines. */
  rowGap?: SpacingName;
};

export function Row({
  gap = 'sm',
  isJustified,
  canWrap,
  rowGap = 'none',
  style,
  ...viewProps
}: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap], rowGap: SPACING[rowGap] },
        isJustified && styles.justified,
        canWrap && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  justified: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
