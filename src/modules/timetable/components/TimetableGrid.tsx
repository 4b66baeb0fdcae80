import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useContentBottomInset } from '@/components/layout/bottomInsets';
import { ChartLabel } from '@/components/ui/ChartLabel';
import { formatClockTime, fromMinuteOfDay, type TimeFormat } from '@/lib/clockTime';
import { MINUTES_PER_HOUR } from '@/lib/duration';
import type { Weekday } from '@/lib/weekday';
import { GridDayColumn } from '@/modules/timetable/components/GridDayColumn';
import { GridDayLabel } from '@/modules/timetable/components/GridDayLabel';
import {
  getDayMinWidth,
  HOUR_AXIS_WIDTHS,
  HOUR_HEIGHT,
} from '@/modules/timetable/components/gridMetrics';
import { createGridLayout, listHours } from '@/modules/timetable/model/gridLayout';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';
import { useTimeFormat } from '@/store/selectorHooks';
import { SPACING } from '@/theme/tokens';

type TimetableGridProps = { classes: readonly ScheduledClass[]; currentDay: Weekday };

/** Examples: "08", "8 AM". */
function formatHour(hour: number, timeFormat: TimeFormat): string {
  return formatClockTime(fromMinuteOfDay(hour * MINUTES_PER_HOUR), timeFormat).replace(':00', '');
}

/** Scrolls sideways only when overlapping classes need more than the screen's width. */
export function TimetableGrid({ classes, currentDay }: TimetableGridProps): ReactNode {
  const timeFormat = useTimeFormat();
  const paddingBottom = useContentBottomInset();
  const { days, hourRange } = useMemo(() => createGridLayout(classes), [classes]);
  const axisWidth = HOUR_AXIS_WIDTHS[timeFormat];
  const minGridWidth = days.reduce((width, gridDay) => width + getDayMinWidth(gridDay), axisWidth);

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      contentContainerStyle={styles.horizontalContent}
    >
      <View style={[styles.grid, { width: minGridWidth }]}>
        <View style={[styles.dayLabels, { paddingLeft: axisWidth }]}>
          {days.map((gridDay) => (
            <GridDayLabel
              key={gridDay.day}
              gridDay={gridDay}
              isToday={gridDay.day === currentDay}
            />
          ))}
        </View>
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.body, { paddingBottom }]}
        >
          <View style={[styles.hourAxis, { width: axisWidth }]}>
            {listHours(hourRange).map((hour) => (
              <View key={hour} style={styles.hourLabel}>
                <ChartLabel isTabular>{formatHour(hour, timeFormat)}</ChartLabel>
              </View>
            ))}
          </View>
          {days.map((gridDay) => (
            <GridDayColumn
              key={gridDay.day}
              gridDay={gridDay}
              hourRange={hourRange}
              timeFormat={timeFormat}
              isToday={gridDay.day === currentDay}
            />
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  horizontalContent: { flexGrow: 1, paddingHorizontal: SPACING.md },
  grid: { flexGrow: 1 },
  dayLabels: { flexDirection: 'row', paddingBottom: SPACING.xs },
  body: { flexDirection: 'row', paddingTop: SPACING.sm },
  // Centers each label on its hour line.
  hourAxis: { marginTop: -SPACING.sm },
  hourLabel: { height: HOUR_HEIGHT },
});
