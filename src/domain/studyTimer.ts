import type { StudySession } from '@/domain/studySession';
import { isCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { isClockTime, type ClockTime } from '@/lib/clockTime';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isIntegerInRange, isNonEmptyString, isObject } from '@/lib/typeGuards';

export type StudyTimer = {
  /** The ID of the session that the timer becomes. */
  sessionId: string;
  /** May name a deleted course, which counts as null. */
  courseId: string | null;
  startDate: CalendarDate;
  startTime: ClockTime;
  /** The time measured before `resumedAt`. */
  accumulatedMs: number;
  /** The last start or resumption; null while paused. */
  resumedAt: Timestamp | null;
};

/** A clock that was set back never reduces `accumulatedMs`. */
export function getElapsedMs(timer: StudyTimer, nowMs: number): number {
  const runningMs = timer.resumedAt === null ? 0 : nowMs - Date.parse(timer.resumedAt);
  return timer.accumulatedMs + Math.max(0, runningMs);
}

/** Detects a timer whose session was written but whose own key was not yet removed. */
export function isTimerSaved(timer: StudyTimer, sessions: readonly StudySession[]): boolean {
  return sessions.some((session) => session.id === timer.sessionId);
}

export function isStudyTimer(value: unknown): value is StudyTimer {
  return (
    isObject(value) &&
    isNonEmptyString(value.sessionId) &&
    (value.courseId === null || isNonEmptyString(value.courseId)) &&
    isCalendarDate(value.startDate) &&
    isClockTime(value.startTime) &&
    isIntegerInRange(value.accumulatedMs, 0, Number.MAX_SAFE_INTEGER) &&
    (value.resumedAt === null || isTimestamp(value.resumedAt))
  );
}
