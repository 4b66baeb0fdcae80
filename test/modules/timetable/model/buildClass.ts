import type { TimetableSlot } from '@/domain/timetableSlot';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';

export function buildClass(
  startTime: string,
  endTime: string,
  overrides: Partial<TimetableSlot> = {},
): ScheduledClass {
  return { slot: buildSlot({ startTime, endTime, ...overrides }), course: buildCourse() };
}
