import type { SessionInput } from '@/domain/studySession';
import { getElapsedMs, type StudyTimer } from '@/domain/studyTimer';
import { toCalendarDate } from '@/lib/calendarDate';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/lib/duration';

export type TimerAdjustment = 'under_one_minute' | 'over_one_day';

type TimerSession = { input: SessionInput; adjustment: TimerAdjustment | null };

function getAdjustment(elapsedMinutes: number): TimerAdjustment | null {
  if (elapsedMinutes < 1) {
    return 'under_one_minute';
  }
  return elapsedMinutes > MINUTES_PER_DAY ? 'over_one_day' : null;
}

/** Converts `timer` to a session on its start date, within the limits of one session. */
export function createTimerSession(timer: StudyTimer, now: Date): TimerSession {
  const today = toCalendarDate(now);
  const elapsedMinutes = Math.floor(getElapsedMs(timer, now.getTime()) / MS_PER_MINUTE);
  return {
    input: {
      // The start date is in the future if the clock was set back.
      date: timer.startDate < today ? timer.startDate : today,
      minutes: Math.min(Math.max(elapsedMinutes, 1), MINUTES_PER_DAY),
      courseId: timer.courseId,
      note: '',
    },
    adjustment: getAdjustment(elapsedMinutes),
  };
}
