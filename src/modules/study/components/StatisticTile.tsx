import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

type StatisticTileProps = { icon: IconName; label: string; value: string };

export function StatisticTile({ icon, label, value }: StatisticTileProps): ReactNode {
  return (
    <Card accessible role="summary" aria-label={`${label}, ${value}`} gap="xxs" style={styles.tile}>
      <Icon name={icon} color="primary" />
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md },
});
