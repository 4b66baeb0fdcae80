import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Row gap="xs" style={styles.error}>
      <Icon name="alert-circle" color="danger" />
      <Text role="alert" variant="small" color="danger">
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'flex-start' },
});
