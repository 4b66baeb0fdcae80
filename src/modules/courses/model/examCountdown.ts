import type { Course } from '@/domain/course';
import { countDaysUntil, type CalendarDate } from '@/lib/calendarDate';
import type { Tone } from '@/theme/colors';

export type ExamCountdown = {
  course: Course;
  examDate: CalendarDate;
  /** Negative once the exam has passed. */
  daysLeft: number;
};

const URGENT_DAY_COUNT = 3;

export function getExamCountdown(course: Course, today: CalendarDate): ExamCountdown | null {
  const { examDate } = course;
  return examDate === null ? null : { course, examDate, daysLeft: countDaysUntil(examDate, today) };
}

/** Orders upcoming exams nearest first, then passed exams most recent first. */
export function listExamCountdowns(
  courses: readonly Course[],
  today: CalendarDate,
): ExamCountdown[] {
  return courses
    .flatMap((course) => getExamCountdown(course, today) ?? [])
    .sort(
      (first, second) =>
        Number(first.daysLeft < 0) - Number(second.daysLeft < 0) ||
        Math.abs(first.daysLeft) - Math.abs(second.daysLeft),
    );
}

export function formatDaysLeftUnit(daysLeft: number): string {
  return daysLeft === 1 ? 'day left' : 'days left';
}

export function formatCountdown(daysLeft: number): string {
  if (daysLeft < 0) {
    return 'Exam passed';
  }
  return daysLeft === 0 ? 'Today' : `${daysLeft} ${formatDaysLeftUnit(daysLeft)}`;
}

export function isExamUrgent(daysLeft: number): boolean {
  return daysLeft >= 0 && daysLeft <= URGENT_DAY_COUNT;
}

export function getCountdownTone({ course, daysLeft }: ExamCountdown): Tone {
  if (daysLeft < 0) {
    return 'muted';
  }
  return isExamUrgent(daysLeft) ? 'danger' : course.color;
}
