import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useContentBottomInset } from '@/components/layout/bottomInsets';
import { ViewportScrollView } from '@/components/layout/ViewportScrollView';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

export function ScreenScrollView({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useContentBottomInset();
  return (
    <ViewportScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ViewportScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
