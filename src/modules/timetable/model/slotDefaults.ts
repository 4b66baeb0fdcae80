import type { TimetableSlot } from '@/domain/timetableSlot';
import {
  countMinutesBetween,
  fromMinuteOfDay,
  toMinuteOfDay,
  type ClockTime,
  type TimeRange,
} from '@/lib/clockTime';
import { MINUTES_PER_HOUR } from '@/lib/duration';

export const DEFAULT_START_TIME = '09:00';

export function getDefaultEndTime(startTime: ClockTime): ClockTime {
  return fromMinuteOfDay(toMinuteOfDay(startTime) + MINUTES_PER_HOUR);
}

/** Returns the end time that keeps the duration of `range`. An invalid `range` keeps its end time. */
export function shiftEndTime(range: TimeRange, newStartTime: ClockTime): ClockTime {
  const durationMinutes = countMinutesBetween(range.startTime, range.endTime);
  return durationMinutes > 0
    ? fromMinuteOfDay(toMinuteOfDay(newStartTime) + durationMinutes)
    : range.endTime;
}

/** Returns the room of the course's most recently added slot that has one, or an empty string. */
export function findLastRoom(slots: readonly TimetableSlot[], courseId: string): string {
  return slots.filter((slot) => slot.courseId === courseId && slot.room !== '').at(-1)?.room ?? '';
}
