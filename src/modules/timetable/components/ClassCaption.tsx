import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

type ClassCaptionProps = { icon: IconName; tone: Tone; text: string };

export function ClassCaption({ icon, tone, text }: ClassCaptionProps): ReactNode {
  return (
    <Row gap="xs" style={styles.caption}>
      <Icon name={icon} color={tone} size="sm" />
      <Text variant="caption" color={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: SPACING.sm },
});
