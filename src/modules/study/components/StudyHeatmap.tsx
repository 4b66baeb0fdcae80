import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChartLabel } from '@/components/ui/ChartLabel';
import { Row } from '@/components/ui/Row';
import { groupBy } from '@/lib/arrays';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatDateRange, formatShortMonth } from '@/lib/dateFormat';
import { formatDuration } from '@/lib/duration';
import { formatShortWeekday, WEEKDAYS } from '@/lib/weekday';
import type { WeekTotal } from '@/modules/study/model/calculateInsights';
import { getHeatmapLevel, HEATMAP_LEVELS } from '@/modules/study/model/heatmapLevels';
import { applyOpacity } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

type StudyHeatmapProps = { weeks: readonly WeekTotal[]; today: CalendarDate };

const DAY_AXIS_WIDTH = 30;
const CELL_GAP = 3;

export function StudyHeatmap({ weeks, today }: StudyHeatmapProps): ReactNode {
  const { primary } = useTheme().colors.foreground;
  const weeksByMonth = groupBy(weeks, (week) => formatShortMonth(week.start));

  function getCellColor(minutes: number): string {
    return applyOpacity(primary, getHeatmapLevel(minutes).opacity);
  }

  return (
    <Card gap="xs">
      <Row aria-hidden gap="none" style={styles.monthAxis}>
        {[...weeksByMonth].map(([month, monthWeeks]) => (
          <ChartLabel key={month} style={{ flex: monthWeeks.length }}>
            {monthWeeks.length > 1 && month}
          </ChartLabel>
        ))}
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={styles.dayAxis}>
          {WEEKDAYS.map((day) => (
            <View key={day} style={styles.dayLabel}>
              {day % 2 === 1 && <ChartLabel>{formatShortWeekday(day)}</ChartLabel>}
            </View>
          ))}
        </View>
        {weeks.map((week) => (
          <View
            key={week.start}
            accessible
            role="img"
            aria-label={`${formatDateRange(week, today)}, ${formatDuration(week.minutes)}`}
            style={styles.week}
          >
            {week.days.map(({ date, minutes }) => (
              <View
                key={date}
                style={[styles.cell, date <= today && { backgroundColor: getCellColor(minutes) }]}
              />
            ))}
          </View>
        ))}
      </View>
      <Row gap="md" canWrap style={styles.legend}>
        {HEATMAP_LEVELS.map(({ label, minMinutes }) => (
          <Row key={label} gap="xs">
            <View
              style={[
                styles.cell,
                styles.legendCell,
                { backgroundColor: getCellColor(minMinutes) },
              ]}
            />
            <ChartLabel>{label}</ChartLabel>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  monthAxis: { marginLeft: DAY_AXIS_WIDTH + CELL_GAP, marginRight: -CELL_GAP },
  grid: { flexDirection: 'row', gap: CELL_GAP },
  dayAxis: { width: DAY_AXIS_WIDTH },
  dayLabel: { flex: 1, justifyContent: 'center' },
  week: { flex: 1, gap: CELL_GAP },
  cell: { aspectRatio: 1, borderRadius: '28%' },
  legend: { justifyContent: 'flex-end', marginTop: SPACING.sm },
  legendCell: { width: SPACING.md },
});
