import { validateCourseId, type Course } from '@/domain/course';
import {
  normalizeLine,
  normalizeMultilineText,
  validateText,
  type FieldErrors,
} from '@/domain/validation';
import { isCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isNonEmptyString, isObject } from '@/lib/typeGuards';

export type NoteInput = {
  courseId: string;
  classDate: CalendarDate;
  title: string;
  summary: string;
};

export type Note = NoteInput & {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

const TITLE_RULE = { maxLength: 150, requiredMessage: 'Enter a title' };
const SUMMARY_RULE = { maxLength: 10_000 };

export function normalizeNote(input: NoteInput): NoteInput {
  return {
    courseId: input.courseId,
    classDate: input.classDate,
    title: normalizeLine(input.title),
    summary: normalizeMultilineText(input.summary),
  };
}

export function validateNote(input: NoteInput, courses: readonly Course[]): FieldErrors<NoteInput> {
  const { courseId, classDate, title, summary } = normalizeNote(input);
  return {
    courseId: validateCourseId(courseId, courses),
    classDate: isCalendarDate(classDate) ? undefined : 'Choose a date',
    title: validateText(title, TITLE_RULE),
    summary: validateText(summary, SUMMARY_RULE),
  };
}

export function isNote(value: unknown): value is Note {
  return (
    isObject(value) &&
    isNonEmptyString(value.id) &&
    isNonEmptyString(value.courseId) &&
    isCalendarDate(value.classDate) &&
    isNonEmptyString(value.title) &&
    typeof value.summary === 'string' &&
    isTimestamp(value.createdAt) &&
    isTimestamp(value.updatedAt)
  );
}
