import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDeferredTail } from '@/components/ui/useDeferredTail';
import { fromMinuteOfDay, type TimeFormat } from '@/lib/clockTime';
import { MINUTES_PER_HOUR } from '@/lib/duration';
import { CurrentTimeLine } from '@/modules/timetable/components/CurrentTimeLine';
import { GridClassBlock } from '@/modules/timetable/components/GridClassBlock';
import { GridHourCell } from '@/modules/timetable/components/GridHourCell';
import { getDayWidthStyle } from '@/modules/timetable/components/gridMetrics';
import { listHours, type GridDay, type HourRange } from '@/modules/timetable/model/gridLayout';

type GridDayColumnProps = {
  gridDay: GridDay;
  hourRange: HourRange;
  timeFormat: TimeFormat;
  isToday: boolean;
};

const INITIAL_BLOCK_COUNT = 6;

export function GridDayColumn({
  gridDay,
  hourRange,
  timeFormat,
  isToday,
}: GridDayColumnProps): ReactNode {
  const { day } = gridDay;
  const blocks = useDeferredTail(gridDay.blocks, INITIAL_BLOCK_COUNT);
  const startTimes = listHours(hourRange).map((hour) => fromMinuteOfDay(hour * MINUTES_PER_HOUR));
  return (
    <View style={getDayWidthStyle(gridDay)}>
      {startTimes.map((startTime) => (
        <GridHourCell key={startTime} day={day} startTime={startTime} timeFormat={timeFormat} />
      ))}
      {blocks.map((block) => (
        <GridClassBlock
          key={block.slot.id}
          {...block}
          startHour={hourRange.startHour}
          timeFormat={timeFormat}
        />
      ))}
      {isToday && <CurrentTimeLine hourRange={hourRange} timeFormat={timeFormat} />}
    </View>
  );
}
