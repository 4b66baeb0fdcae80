import { validateCourseId, type Course } from '@/domain/course';
import { normalizeLine, validateText, type FieldErrors } from '@/domain/validation';
import { isClockTime, type ClockTime } from '@/lib/clockTime';
import { isNonEmptyString, isObject, isOneOf } from '@/lib/typeGuards';
import { WEEKDAYS, type Weekday } from '@/lib/weekday';

export const SLOT_KINDS = ['lecture', 'lab', 'other'] as const;
export type SlotKind = (typeof SLOT_KINDS)[number];

export type TimetableSlot = {
  id: string;
  courseId: string;
  day: Weekday;
  startTime: ClockTime;
  endTime: ClockTime;
  room: string;
  kind: SlotKind;
};

/** Describes one slot for each of `days`. */
export type SlotInput = Omit<TimetableSlot, 'id' | 'day'> & { days: Weekday[] };

const ROOM_RULE = { maxLength: 50 };

function isTimeRangeValid(startTime: unknown, endTime: unknown): boolean {
  return isClockTime(startTime) && isClockTime(endTime) && startTime < endTime;
}

export function createSlot(slotId: string, day: Weekday, input: SlotInput): TimetableSlot {
  const { courseId, startTime, endTime, room, kind } = input;
  return { id: slotId, courseId, day, startTime, endTime, room: normalizeLine(room), kind };
}

/** Compares every field except `id`. */
export function validateSlot(input: SlotInput, courses: readonly Course[]): FieldErrors<SlotInput> {
  return {
    courseId: validateCourseId(input.courseId, courses),
    days: input.days.length > 0 ? undefined : 'Choose at least one day',
    endTime: isTimeRangeValid(input.startTime, input.endTime)
      ? undefined
      : 'End time must be later than start time',
    room: validateText(normalizeLine(input.room), ROOM_RULE),
  };
}

export function isTimetableSlot(value: unknown): value is TimetableSlot {
  return (
    isObject(value) &&
    isNonEmptyString(value.id) &&
    isNonEmptyString(value.courseId) &&
    isOneOf(value.day, WEEKDAYS) &&
    isTimeRangeValid(value.startTime, value.endTime) &&
    typeof value.room === 'string' &&
    isOneOf(value.kind, SLOT_KINDS)
  );
}
