import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/theme/tokens';

/** Lays out the rows that end a sheet, with a divider above each. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      {Children.map(children, (row) => (
        <>
          <Divider />
          {row}
        </>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACING.md },
});
