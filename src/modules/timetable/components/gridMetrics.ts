import type { ViewStyle } from 'react-native';

import type { TimeFormat } from '@/lib/clockTime';
import { MINUTES_PER_HOUR } from '@/lib/duration';
import type { GridDay } from '@/modules/timetable/model/gridLayout';

/** A quarter of an hour fits one caption line. */
export const HOUR_HEIGHT = 72;

export const HOUR_AXIS_WIDTHS: Record<TimeFormat, number> = { '24h': 24, '12h': 42 };

/** Fits three characters of a course code. */
const BLOCK_MIN_WIDTH = 34;

export function getDayMinWidth({ maxColumnCount }: GridDay): number {
  return maxColumnCount * BLOCK_MIN_WIDTH;
}

/** Days share the width equally, except that a day with overlaps takes what its columns need. */
export function getDayWidthStyle(gridDay: GridDay): ViewStyle {
  return { flex: 1, minWidth: getDayMinWidth(gridDay) };
}

/** Returns the distance of `minuteOfDay` from the top of the grid. */
export function getMinuteOffset(minuteOfDay: number, startHour: number): number {
  return (minuteOfDay / MINUTES_PER_HOUR - startHour) * HOUR_HEIGHT;
}
