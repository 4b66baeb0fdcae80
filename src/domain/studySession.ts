import { validateCourseId, type Course } from '@/domain/course';
import { normalizeLine, validateText, type FieldErrors } from '@/domain/validation';
import { isCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { MINUTES_PER_DAY } from '@/lib/duration';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isIntegerInRange, isNonEmptyString, isObject } from '@/lib/typeGuards';

export type SessionInput = {
  date: CalendarDate;
  minutes: number;
  courseId: string | null;
  note: string;
};

export type StudySession = SessionInput & {
  id: string;
  createdAt: Timestamp;
};

export type SessionValidationContext = {
  courses: readonly Course[];
  sessions: readonly StudySession[];
  today: CalendarDate;
};

const NOTE_RULE = { maxLength: 300 };

export function sumSessionMinutes(sessions: readonly StudySession[]): number {
  return sessions.reduce((total, session) => total + session.minutes, 0);
}

export function normalizeSession({ date, minutes, courseId, note }: SessionInput): SessionInput {
  return { date, minutes, courseId, note: normalizeLine(note) };
}

function validateDate(date: CalendarDate, today: CalendarDate): string | undefined {
  if (!isCalendarDate(date)) {
    return 'Choose a date';
  }
  return date > today ? 'Choose today or an earlier date' : undefined;
}

function validateMinutes(minutes: number, loggedMinutes: number): string | undefined {
  if (loggedMinutes + minutes > MINUTES_PER_DAY) {
    return 'More than 24 h on this day';
  }
  return Number.isInteger(minutes) && minutes >= 1 ? undefined : 'Enter at least 1 minute';
}

export function validateSession(
  sessionId: string,
  input: SessionInput,
  { courses, sessions, today }: SessionValidationContext,
): FieldErrors<SessionInput> {
  const { date, minutes, courseId, note } = normalizeSession(input);
  const sameDaySessions = sessions.filter(
    (session) => session.date === date && session.id !== sessionId,
  );
  return {
    date: validateDate(date, today),
    minutes: validateMinutes(minutes, sumSessionMinutes(sameDaySessions)),
    courseId: courseId === null ? undefined : validateCourseId(courseId, courses),
    note: validateText(note, NOTE_RULE),
  };
}

export function isStudySession(value: unknown): value is StudySession {
  return (
    isObject(value) &&
    isNonEmptyString(value.id) &&
    isCalendarDate(value.date) &&
    isIntegerInRange(value.minutes, 1, MINUTES_PER_DAY) &&
    (value.courseId === null || isNonEmptyString(value.courseId)) &&
    typeof value.note === 'string' &&
    isTimestamp(value.createdAt)
  );
}
