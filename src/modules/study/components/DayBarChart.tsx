import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChartLabel } from '@/components/ui/ChartLabel';
import { Row } from '@/components/ui/Row';
import type { CalendarDate } from '@/lib/calendarDate';
import { MINUTES_PER_HOUR } from '@/lib/duration';
import { DayBar } from '@/modules/study/components/DayBar';
import type { DayTotal } from '@/modules/study/model/sessionTotals';

type DayBarChartProps = { dayTotals: readonly DayTotal[]; today: CalendarDate };

export function DayBarChart({ dayTotals, today }: DayBarChartProps): ReactNode {
  const largestMinutes = Math.max(...dayTotals.map((dayTotal) => dayTotal.minutes));
  return (
    <Row gap="none">
      {dayTotals.map((dayTotal, dayIndex) => (
        <DayBar
          key={dayIndex}
          dayTotal={dayTotal}
          maxMinutes={Math.max(MINUTES_PER_HOUR, largestMinutes)}
          isToday={dayTotal.date === today}
        />
      ))}
      {largestMinutes === 0 && (
        <ChartLabel variant="small" isCentered style={styles.emptyMessage}>
          Each day's study time shows here
        </ChartLabel>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { position: 'absolute', top: '30%', left: 0, right: 0 },
});
