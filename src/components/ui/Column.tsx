import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type SpacingName } from '@/theme/tokens';

type ColumnProps = ViewProps & {
  gap?: SpacingName;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
};

export function Column({ gap = 'none', isFlexible, style, ...viewProps }: ColumnProps): ReactNode {
  return (
    <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
