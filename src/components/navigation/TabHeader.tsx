import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

type TabHeaderProps = {
  title: string;
  subtitle: string;
  /** The screen's main action. */
  children: ReactNode;
};

export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Column isFlexible>
        <Text variant="small" color="muted">
          {subtitle}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
