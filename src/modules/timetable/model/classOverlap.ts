import type { TimetableSlot } from '@/domain/timetableSlot';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';

type SlotPeriod = Pick<TimetableSlot, 'id' | 'day' | 'startTime' | 'endTime'>;

/** Classes that only touch do not overlap, and a slot does not overlap itself. */
export function findOverlappingClasses(
  period: SlotPeriod,
  classes: readonly ScheduledClass[],
): ScheduledClass[] {
  if (period.endTime <= period.startTime) {
    return [];
  }
  return classes.filter(
    ({ slot }) =>
      slot.day === period.day &&
      slot.startTime < period.endTime &&
      period.startTime < slot.endTime &&
      slot.id !== period.id,
  );
}

/** Names each course once. Returns undefined when `overlappingClasses` is empty. */
export function formatOverlapWarning(
  overlappingClasses: readonly ScheduledClass[],
): string | undefined {
  const codes = new Set(overlappingClasses.map(({ course }) => course.code));
  return codes.size === 0 ? undefined : `Overlaps with ${[...codes].join(', ')}`;
}
