import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChartLabel } from '@/components/ui/ChartLabel';
import { formatShortWeekday, formatWeekday } from '@/lib/weekday';
import { getDayWidthStyle } from '@/modules/timetable/components/gridMetrics';
import type { GridDay } from '@/modules/timetable/model/gridLayout';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/tokens';

export function GridDayLabel({
  gridDay,
  isToday,
}: {
  gridDay: GridDay;
  isToday: boolean;
}): ReactNode {
  const styles = useStyles();
  const dayName = formatWeekday(gridDay.day);
  return (
    <View style={[styles.label, getDayWidthStyle(gridDay), isToday && styles.today]}>
      <ChartLabel
        role="heading"
        aria-label={isToday ? `${dayName}, today` : dayName}
        variant="label"
        color={isToday ? 'inverse' : 'muted'}
        isCentered
      >
        {formatShortWeekday(gridDay.day)}
      </ChartLabel>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
  today: { backgroundColor: colors.foreground.primary },
}));
