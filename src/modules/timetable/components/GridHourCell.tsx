import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { formatClockTime, type ClockTime, type TimeFormat } from '@/lib/clockTime';
import { formatWeekday, type Weekday } from '@/lib/weekday';
import { HOUR_HEIGHT } from '@/modules/timetable/components/gridMetrics';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH } from '@/theme/tokens';

type GridHourCellProps = { day: Weekday; startTime: ClockTime; timeFormat: TimeFormat };

export const GridHourCell = memo(function GridHourCell({
  day,
  startTime,
  timeFormat,
}: GridHourCellProps): ReactNode {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={`New class on ${formatWeekday(day)} at ${formatClockTime(startTime, timeFormat)}`}
      onPress={() => router.navigate(ROUTES.newSlot({ day, startTime }))}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: { height: HOUR_HEIGHT, borderTopWidth: BORDER_WIDTH.regular, borderColor: colors.border },
  pressed: { backgroundColor: colors.container.primary },
}));
