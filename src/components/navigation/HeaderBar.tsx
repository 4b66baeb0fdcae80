import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

type HeaderBarProps = { title?: string; leading: ReactNode; trailing: ReactNode };

/** Equal sides keep the title centered. */
const SIDE_MIN_WIDTH = 64;

export function HeaderBar({ title, leading, trailing }: HeaderBarProps): ReactNode {
  return (
    <Row style={styles.bar}>
      <Row style={styles.leading}>{leading}</Row>
      <Column isFlexible>
        {title !== undefined && (
          <Text role="heading" variant="heading" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        )}
      </Column>
      <Row style={styles.trailing}>{trailing}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  leading: { minWidth: SIDE_MIN_WIDTH },
  trailing: { minWidth: SIDE_MIN_WIDTH, justifyContent: 'flex-end' },
});
