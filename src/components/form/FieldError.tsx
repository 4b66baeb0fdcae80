import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="xs">
      <Icon name="alert-circle" color="danger" size="sm" />
      <Text role="alert" variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}
