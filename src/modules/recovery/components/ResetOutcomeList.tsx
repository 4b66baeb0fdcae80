import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';

type ResetOutcomeListProps = {
  title: string;
  icon: IconName;
  tone: Tone;
  items: readonly string[];
};

export function ResetOutcomeList({ title, icon, tone, items }: ResetOutcomeListProps): ReactNode {
  if (items.length === 0) {
    return null;
  }
  return (
    <Card gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {items.map((item) => (
        <Row key={item}>
          <Icon name={icon} color={tone} />
          <Text color="muted">{item}</Text>
        </Row>
      ))}
    </Card>
  );
}
