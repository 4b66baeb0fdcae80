import { sumSessionMinutes, type StudySession } from '@/domain/studySession';
import { compareStrings, groupBy } from '@/lib/arrays';
import { listWeekDates, type CalendarDate, type DateRange } from '@/lib/calendarDate';

export type CourseTotal = { courseId: string | null; minutes: number };

export type DayTotal = { date: CalendarDate; minutes: number; courseTotals: CourseTotal[] };

export function filterSessions(
  sessions: readonly StudySession[],
  range: DateRange,
): StudySession[] {
  return sessions.filter(({ date }) => date >= range.start && date <= range.end);
}

/** Returns the sessions of `week`, newest first. */
export function listWeekSessions(
  sessions: readonly StudySession[],
  week: DateRange,
): StudySession[] {
  return filterSessions(sessions, week).sort(
    (first, second) =>
      compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt),
  );
}

/** Returns one total per course, largest first. */
export function sumMinutesByCourse(sessions: readonly StudySession[]): CourseTotal[] {
  return [...groupBy(sessions, (session) => session.courseId)]
    .map(([courseId, courseSessions]) => ({ courseId, minutes: sumSessionMinutes(courseSessions) }))
    .sort((first, second) => second.minutes - first.minutes);
}

/** Returns seven totals, from Monday to Sunday. */
export function sumMinutesByDay(
  sessions: readonly StudySession[],
  weekStart: CalendarDate,
): DayTotal[] {
  return listWeekDates(weekStart).map((date) => {
    const daySessions = sessions.filter((session) => session.date === date);
    return {
      date,
      minutes: sumSessionMinutes(daySessions),
      courseTotals: sumMinutesByCourse(daySessions),
    };
  });
}
