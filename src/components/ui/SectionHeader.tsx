import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { WRAPPING_COLUMN_STYLE } from '@/components/ui/useTextColumnStyle';
import { SIZE, SPACING } from '@/theme/tokens';

type SectionHeaderProps = {
  title: string;
  tagLabel?: string;
  /** The section's actions. */
  children?: ReactNode;
};

export function SectionHeader({ title, tagLabel, children }: SectionHeaderProps): ReactNode {
  return (
    <Row gap="lg" canWrap style={styles.header}>
      <Row style={styles.title}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {tagLabel !== undefined && <Tag label={tagLabel} tone="primary" variant="filled" />}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs },
  title: { ...WRAPPING_COLUMN_STYLE, minHeight: SIZE.touchTarget },
});
