import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import { SPACING } from '@/theme/tokens';

type EqualColumnsProps = { minColumnWidth?: number; children: ReactNode };

/** Places `children` side by side, and stacks them when the font is too large for that. */
export function EqualColumns({ minColumnWidth, children }: EqualColumnsProps): ReactNode {
  const columnStyle = useTextColumnStyle(minColumnWidth);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={columnStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
