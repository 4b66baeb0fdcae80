import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH } from '@/theme/tokens';

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStylesHook((colors) => ({
  divider: { height: BORDER_WIDTH.regular, backgroundColor: colors.border },
}));
