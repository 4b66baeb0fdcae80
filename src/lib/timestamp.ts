import { isCalendarDate } from '@/lib/calendarDate';

/** An ISO 8601 instant in UTC. String order is chronological order. */
export type Timestamp = string;

const TIMESTAMP_PATTERN = /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;

/** Avoids `Date.parse`, which accepts 30 February and, in some engines, text such as "Lab 2". */
export function isTimestamp(value: unknown): value is Timestamp {
  return (
    typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && isCalendarDate(value.slice(0, 10))
  );
}

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}
