import type { Course } from '@/domain/course';
import type { SlotKind, TimetableSlot } from '@/domain/timetableSlot';
import { compareStrings } from '@/lib/arrays';
import { formatTimeRange, type TimeFormat } from '@/lib/clockTime';
import { indexById } from '@/lib/records';
import { formatWeekday } from '@/lib/weekday';

export type ScheduledClass = { slot: TimetableSlot; course: Course };

export const SLOT_KIND_LABELS: Record<SlotKind, string> = {
  lecture: 'Lecture',
  lab: 'Lab',
  other: 'Other',
};

function compareSlots(first: TimetableSlot, second: TimetableSlot): number {
  return (
    first.day - second.day ||
    compareStrings(first.startTime, second.startTime) ||
    compareStrings(first.endTime, second.endTime)
  );
}

/** Returns the classes of `courses` in the order of the week. */
export function listScheduledClasses(
  slots: readonly TimetableSlot[],
  courses: readonly Course[],
): ScheduledClass[] {
  const coursesById = indexById(courses);
  return slots
    .flatMap((slot) => {
      const course = coursesById.get(slot.courseId);
      return course ? { slot, course } : [];
    })
    .sort((first, second) => compareSlots(first.slot, second.slot));
}

/** Example: "Tuesday 09:00–10:30". */
export function formatSlotTime(slot: TimetableSlot, timeFormat: TimeFormat): string {
  return `${formatWeekday(slot.day)} ${formatTimeRange(slot, timeFormat)}`;
}

/** Example: "Lab 2 · Lecture". */
export function formatSlotDetails({ room, kind }: TimetableSlot): string {
  return room === '' ? SLOT_KIND_LABELS[kind] : `${room} · ${SLOT_KIND_LABELS[kind]}`;
}

export function getClassAccessibleName(
  { slot, course }: ScheduledClass,
  timeFormat: TimeFormat,
): string {
  return [course.code, course.name, formatSlotTime(slot, timeFormat), formatSlotDetails(slot)].join(
    ', ',
  );
}
