import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

/** Controls that stay between the header and the screen's scroller. */
export function ScreenToolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
});
