import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

type ProgressTileProps = {
  icon: IconName;
  title: string;
  valueText: string;
  /** Null when there is nothing to measure against. */
  percent: number | null;
  caption: string;
  onPress: () => void;
};

export function ProgressTile({
  icon,
  title,
  valueText,
  percent,
  caption,
  onPress,
}: ProgressTileProps): ReactNode {
  const percentText = percent === null ? undefined : `${percent}%`;
  return (
    <PressableCard
      gap="sm"
      accessibleNameParts={[title, valueText, percentText, caption]}
      onPress={onPress}
    >
      <Row gap="xs">
        <Icon name={icon} color="primary" size="sm" />
        <Column isFlexible>
          <Text variant="small" color="muted">
            {title}
          </Text>
        </Column>
        <Text variant="label" color="primary" isTabular>
          {percentText}
        </Text>
      </Row>
      <Text variant="heading">{valueText}</Text>
      <Column gap="sm" style={styles.progress}>
        <ProgressBar accessibleName={title} percent={percent ?? 0} />
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 'auto' },
});
