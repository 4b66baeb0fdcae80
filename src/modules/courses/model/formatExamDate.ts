import type { Course } from '@/domain/course';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/dateFormat';

export function formatExamDate({ examDate }: Course, today: CalendarDate): string {
  return examDate === null ? 'No exam date' : `Exam ${formatShortDate(examDate, today)}`;
}
