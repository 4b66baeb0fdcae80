import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatClockTime, toMinuteOfDay, type TimeFormat } from '@/lib/clockTime';
import { splitMinutes } from '@/lib/duration';
import { getMinuteOffset } from '@/modules/timetable/components/gridMetrics';
import { listHours, type HourRange } from '@/modules/timetable/model/gridLayout';
import { useCurrentTime } from '@/services/clock';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, RADIUS } from '@/theme/tokens';

type CurrentTimeLineProps = { hourRange: HourRange; timeFormat: TimeFormat };

export function CurrentTimeLine({ hourRange, timeFormat }: CurrentTimeLineProps): ReactNode {
  const styles = useStyles();
  const currentTime = useCurrentTime();
  const minuteOfDay = toMinuteOfDay(currentTime);
  if (!listHours(hourRange).includes(splitMinutes(minuteOfDay).hours)) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatClockTime(currentTime, timeFormat)}`}
      style={[styles.line, { top: getMinuteOffset(minuteOfDay, hourRange.startHour) }]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: BORDER_WIDTH.thick,
    borderRadius: RADIUS.full,
    backgroundColor: colors.foreground.danger,
    pointerEvents: 'none',
  },
}));
