import { sumSessionMinutes, type StudySession } from '@/domain/studySession';
import { createRange } from '@/lib/arrays';
import { addDays, getWeek, getWeekStart, type CalendarDate } from '@/lib/calendarDate';
import { DAYS_PER_WEEK } from '@/lib/weekday';
import {
  filterSessions,
  sumMinutesByCourse,
  sumMinutesByDay,
  type CourseTotal,
  type DayTotal,
} from '@/modules/study/model/sessionTotals';

/** Includes the current week. */
export const INSIGHT_WEEK_COUNT = 12;

export type WeekTotal = {
  start: CalendarDate;
  end: CalendarDate;
  minutes: number;
  days: DayTotal[];
};

type Insights = {
  /** Oldest first. */
  weeks: WeekTotal[];
  /** The number of `weeks` from the week of the first session onward. */
  countedWeekCount: number;
  averageWeekMinutes: number;
  targetWeekCount: number;
  courseTotals: CourseTotal[];
};

function createWeekTotal(sessions: readonly StudySession[], weekStart: CalendarDate): WeekTotal {
  const week = getWeek(weekStart);
  const weekSessions = filterSessions(sessions, week);
  return {
    ...week,
    minutes: sumSessionMinutes(weekSessions),
    days: sumMinutesByDay(weekSessions, weekStart),
  };
}

export function calculateInsights(
  sessions: readonly StudySession[],
  targetMinutes: number,
  today: CalendarDate,
): Insights {
  const start = addDays(getWeekStart(today), -(INSIGHT_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const recentSessions = filterSessions(sessions, { start, end: today });
  const weeks = createRange(0, INSIGHT_WEEK_COUNT).map((weekIndex) =>
    createWeekTotal(recentSessions, addDays(start, weekIndex * DAYS_PER_WEEK)),
  );
  const countedWeekCount = weeks.filter((week) =>
    sessions.some((session) => session.date <= week.end),
  ).length;

  return {
    weeks,
    countedWeekCount,
    averageWeekMinutes: Math.round(
      sumSessionMinutes(recentSessions) / Math.max(1, countedWeekCount),
    ),
    targetWeekCount:
      targetMinutes === 0 ? 0 : weeks.filter((week) => week.minutes >= targetMinutes).length,
    courseTotals: sumMinutesByCourse(recentSessions),
  };
}
