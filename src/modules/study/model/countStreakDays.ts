import type { StudySession } from '@/domain/studySession';
import { addDays, type CalendarDate } from '@/lib/calendarDate';

/** Counts the consecutive days with a session that end today or yesterday. */
export function countStreakDays(sessions: readonly StudySession[], today: CalendarDate): number {
  const sessionDates = new Set(sessions.map((session) => session.date));
  const lastDate = sessionDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (sessionDates.has(addDays(lastDate, -dayCount))) {
    dayCount += 1;
  }
  return dayCount;
}
