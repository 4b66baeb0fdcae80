import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

type NoticeProps = { title: string; message: string };

/** A warning that does not block the student. */
export function Notice({ title, message }: NoticeProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card accessible role="alert" tone="warning" density="compact">
      <Row gap="md">
        <Icon name="warning" color="warning" />
        <Column isFlexible>
          <Text variant="label" color="warning">
            {title}
          </Text>
          <Text variant="small" color="warning">
            {message}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
