import {
  normalizeLine,
  normalizeMultilineText,
  validateText,
  type FieldErrors,
} from '@/domain/validation';
import { compareStrings } from '@/lib/arrays';
import { isCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isNonEmptyString, isObject, isOneOf } from '@/lib/typeGuards';

export const COURSE_COLOR_NAMES = [
  'blue',
  'orange',
  'violet',
  'teal',
  'rose',
  'green',
  'yellow',
  'slate',
] as const;
export type CourseColorName = (typeof COURSE_COLOR_NAMES)[number];

export type CourseInput = {
  code: string;
  name: string;
  description: string;
  examDate: CalendarDate | null;
  color: CourseColorName;
};

export type Course = CourseInput & {
  id: string;
  archivedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
};

const CODE_RULE = { maxLength: 20, requiredMessage: 'Enter a course code' };
const NAME_RULE = { maxLength: 100, requiredMessage: 'Enter a course name' };
const DESCRIPTION_RULE = { maxLength: 1000 };

export function normalizeCourse(input: CourseInput): CourseInput {
  return {
    code: normalizeLine(input.code).toUpperCase().normalize(),
    name: normalizeLine(input.name),
    description: normalizeMultilineText(input.description),
    examDate: input.examDate,
    color: input.color,
  };
}

export function validateCourse(
  courseId: string,
  input: CourseInput,
  courses: readonly Course[],
): FieldErrors<CourseInput> {
  const { code, name, description, examDate } = normalizeCourse(input);
  const isDuplicateCode = courses.some((course) => course.code === code && course.id !== courseId);
  return {
    code: isDuplicateCode
      ? 'A course with this code already exists'
      : validateText(code, CODE_RULE),
    name: validateText(name, NAME_RULE),
    description: validateText(description, DESCRIPTION_RULE),
    examDate: examDate === null || isCalendarDate(examDate) ? undefined : 'Choose a date',
  };
}

/** Validates the `courseId` field of a record that belongs to a course. */
export function validateCourseId(courseId: string, courses: readonly Course[]): string | undefined {
  if (courseId === '') {
    return 'Choose a course';
  }
  return courses.some((course) => course.id === courseId) ? undefined : 'This course was deleted';
}

export function isCourse(value: unknown): value is Course {
  return (
    isObject(value) &&
    isNonEmptyString(value.id) &&
    isNonEmptyString(value.code) &&
    isNonEmptyString(value.name) &&
    typeof value.description === 'string' &&
    (value.examDate === null || isCalendarDate(value.examDate)) &&
    isOneOf(value.color, COURSE_COLOR_NAMES) &&
    (value.archivedAt === null || isTimestamp(value.archivedAt)) &&
    isTimestamp(value.createdAt) &&
    isTimestamp(value.updatedAt)
  );
}

export function isActiveCourse(course: Course): boolean {
  return course.archivedAt === null;
}

/** Orders by code, with archived courses last. */
export function sortCourses(courses: readonly Course[]): Course[] {
  return [...courses].sort(
    (first, second) =>
      Number(isActiveCourse(second)) - Number(isActiveCourse(first)) ||
      compareStrings(first.code, second.code),
  );
}
