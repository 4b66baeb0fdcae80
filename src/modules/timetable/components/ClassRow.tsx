import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import { formatClockTime, type TimeFormat } from '@/lib/clockTime';
import {
  formatSlotDetails,
  getClassAccessibleName,
  type ScheduledClass,
} from '@/modules/timetable/model/scheduledClass';
import { useTimeFormat } from '@/store/selectorHooks';
import { SPACING } from '@/theme/tokens';

type ClassRowProps = ScheduledClass & {
  /** What `children` show, for a screen reader. */
  accessibleStatus?: string;
  /** A separate control at the end of the card. */
  trailing?: ReactNode;
  onPress: () => void;
  /** Shown below the class details. */
  children?: ReactNode;
};

const TIME_COLUMN_WIDTHS: Record<TimeFormat, number> = { '24h': 48, '12h': 72 };
const CARD_MIN_WIDTH = 160;

export function ClassRow({
  slot,
  course,
  accessibleStatus,
  trailing,
  onPress,
  children,
}: ClassRowProps): ReactNode {
  const timeFormat = useTimeFormat();
  const cardStyle = useTextColumnStyle(CARD_MIN_WIDTH);
  const detailsStyle = useTextColumnStyle();
  return (
    <Row canWrap>
      <Column style={[styles.times, { minWidth: TIME_COLUMN_WIDTHS[timeFormat] }]}>
        <Text variant="bodyStrong" isTabular>
          {formatClockTime(slot.startTime, timeFormat)}
        </Text>
        <Text variant="small" color="muted" isTabular>
          {formatClockTime(slot.endTime, timeFormat)}
        </Text>
      </Column>
      <Card tone={course.color} density="compact" style={cardStyle}>
        <Row canWrap rowGap="sm">
          <Touchable
            aria-label={getClassAccessibleName({ slot, course }, timeFormat)}
            aria-valuetext={accessibleStatus}
            hitSlop={SPACING.lg}
            onPress={onPress}
            style={detailsStyle}
          >
            <Text variant="bodyStrong" color={course.color} numberOfLines={2}>
              {course.name}
            </Text>
            <Text variant="small" color="muted">
              {course.code} · {formatSlotDetails(slot)}
            </Text>
            {children}
          </Touchable>
          {trailing}
        </Row>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'center' },
});
