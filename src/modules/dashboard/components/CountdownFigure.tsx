import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import {
  formatCountdown,
  formatDaysLeftUnit,
  isExamUrgent,
} from '@/modules/courses/model/examCountdown';
import type { Tone } from '@/theme/colors';

type CountdownFigureProps = { daysLeft: number; tone: Tone; isLarge: boolean };

export function CountdownFigure({ daysLeft, tone, isLarge }: CountdownFigureProps): ReactNode {
  return (
    <Row gap="xs">
      {isExamUrgent(daysLeft) && <Icon name="alarm" color={tone} />}
      {daysLeft > 0 ? (
        <Text variant={isLarge ? 'display' : 'heading'} color={tone}>
          {daysLeft}
          <Text variant="label" color={tone} isInline>{` ${formatDaysLeftUnit(daysLeft)}`}</Text>
        </Text>
      ) : (
        <Text variant={isLarge ? 'title' : 'label'} color={tone}>
          {formatCountdown(daysLeft)}
        </Text>
      )}
    </Row>
  );
}
