import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

export type ListRowProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

const TEXT_MIN_WIDTH = 88;

export function getRowAccessibleName({ title, subtitle }: ListRowProps): string {
  return subtitle === undefined ? title : `${title}, ${subtitle}`;
}

export function ListRow({ icon, tone, title, subtitle, children }: ListRowProps): ReactNode {
  const columnStyle = useTextColumnStyle(TEXT_MIN_WIDTH);
  return (
    <Row gap="md" canWrap rowGap="xs" style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Column style={columnStyle}>
        <Text variant="bodyStrong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
