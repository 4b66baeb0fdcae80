import { TIME_PATTERN_SOURCE } from '@/lib/clockTime';
import { DATE_PATTERN_SOURCE } from '@/lib/datePattern';

/** An ISO 8601 instant in UTC. String order is chronological order. */
export type Timestamp = string;

const SECONDS = /[0-5]\d(?:\.\d{3})?/;
const TIMESTAMP_PATTERN = new RegExp(
  `^${DATE_PATTERN_SOURCE}T${TIME_PATTERN_SOURCE}:${SECONDS.source}Z$`,
);

/** Avoids `Date.parse`, which accepts 30 February and, in some engines, text such as "Lab 2". */
export function isTimestamp(value: unknown): value is Timestamp {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}
