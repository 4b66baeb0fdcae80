import type { Course } from '@/domain/course';
import type { Tone } from '@/theme/colors';

/** Study time without a course is "General". */
export function getCourseLabel(course: Course | undefined): string {
  return course?.code ?? 'General';
}

export function getCourseTone(course: Course | undefined): Tone {
  return course?.color ?? 'muted';
}
