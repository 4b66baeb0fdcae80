import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

export function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
