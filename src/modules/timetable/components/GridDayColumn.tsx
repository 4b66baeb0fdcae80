import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { formatClockTime, fromMinuteOfDay, type TimeFormat } from '@/lib/clockTime';
import { MINUTES_PER_HOUR } from '@/lib/duration';
import { formatWeekday } from '@/lib/weekday';
import { CurrentTimeLine } from '@/modules/timetable/components/CurrentTimeLine';
import { GridClassBlock } from '@/modules/timetable/components/GridClassBlock';
import { getDayWidthStyle, HOUR_HEIGHT } from '@/modules/timetable/components/gridMetrics';
import { listHours, type GridDay, type HourRange } from '@/modules/timetable/model/gridLayout';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH } from '@/theme/tokens';

type GridDayColumnProps = {
  gridDay: GridDay;
  hourRange: HourRange;
  timeFormat: TimeFormat;
  isToday: boolean;
};

export function GridDayColumn({
  gridDay,
  hourRange,
  timeFormat,
  isToday,
}: GridDayColumnProps): ReactNode {
  const styles = useStyles();
  const { day, blocks } = gridDay;
  const startTimes = listHours(hourRange).map((hour) => fromMinuteOfDay(hour * MINUTES_PER_HOUR));
  return (
    <View style={getDayWidthStyle(gridDay)}>
      {startTimes.map((startTime) => (
        <Pressable
          key={startTime}
          role="button"
          aria-label={`New class on ${formatWeekday(day)} at ${formatClockTime(startTime, timeFormat)}`}
          onPress={() => router.navigate(ROUTES.newSlot({ day, startTime }))}
          style={({ pressed }) => [styles.hourCell, pressed && styles.pressedCell]}
        />
      ))}
      {blocks.map((block) => (
        <GridClassBlock
          key={block.slot.id}
          block={block}
          hourRange={hourRange}
          timeFormat={timeFormat}
        />
      ))}
      {isToday && <CurrentTimeLine hourRange={hourRange} timeFormat={timeFormat} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  hourCell: {
    height: HOUR_HEIGHT,
    borderTopWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
  },
  pressedCell: { backgroundColor: colors.container.primary },
}));
