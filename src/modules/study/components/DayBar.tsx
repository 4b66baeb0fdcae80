import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCourseTone } from '@/components/course/courseLabel';
import { ChartLabel } from '@/components/ui/ChartLabel';
import { getWeekday } from '@/lib/calendarDate';
import { formatDuration, MINUTES_PER_HOUR, toDecimalHours } from '@/lib/duration';
import { findById } from '@/lib/records';
import { formatShortWeekday, formatWeekday } from '@/lib/weekday';
import type { DayTotal } from '@/modules/study/model/sessionTotals';
import { useStoreState } from '@/store/StoreContext';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';
import { OPACITY, RADIUS, SPACING } from '@/theme/tokens';

type DayBarProps = { dayTotal: DayTotal; maxMinutes: number; isToday: boolean };

const BAR_WIDTH = 28;
const BAR_MIN_HEIGHT = 6;
const BAR_MAX_HEIGHT = 84;

function formatBarValue(minutes: number): string {
  return minutes < MINUTES_PER_HOUR ? formatDuration(minutes) : `${toDecimalHours(minutes, 1)} h`;
}

export function DayBar({ dayTotal, maxMinutes, isToday }: DayBarProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useTheme().colors;
  const courses = useStoreState((state) => state.courses);
  const day = getWeekday(dayTotal.date);
  const height = Math.max(BAR_MIN_HEIGHT, (BAR_MAX_HEIGHT * dayTotal.minutes) / maxMinutes);
  const hasSessions = dayTotal.minutes > 0;

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekday(day)}, ${formatDuration(dayTotal.minutes)}`}
      style={styles.column}
    >
      <View style={styles.plot}>
        {hasSessions && <ChartLabel variant="micro">{formatBarValue(dayTotal.minutes)}</ChartLabel>}
        <View style={[styles.bar, !hasSessions && styles.emptyBar, { height }]}>
          {dayTotal.courseTotals.map(({ courseId, minutes }) => (
            <View
              key={String(courseId)}
              style={{
                flex: minutes,
                backgroundColor: foreground[getCourseTone(findById(courses, courseId))],
              }}
            />
          ))}
        </View>
      </View>
      <View style={[styles.dayLabel, isToday && styles.todayLabel]}>
        <ChartLabel
          variant={isToday ? 'captionStrong' : 'caption'}
          color={isToday ? 'primary' : 'muted'}
        >
          {formatShortWeekday(day)}
        </ChartLabel>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  plot: {
    height: BAR_MAX_HEIGHT + SPACING.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
  },
  bar: {
    width: BAR_WIDTH,
    flexDirection: 'column-reverse',
    gap: SPACING.xxs,
    overflow: 'hidden',
    borderRadius: RADIUS.tag,
    opacity: OPACITY.chartFill,
  },
  emptyBar: { backgroundColor: colors.container.muted },
  dayLabel: { padding: SPACING.xs, borderRadius: RADIUS.tag },
  todayLabel: { backgroundColor: colors.container.primary },
}));
