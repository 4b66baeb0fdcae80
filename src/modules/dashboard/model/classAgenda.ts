import { calculatePercent } from '@/lib/calculatePercent';
import { countMinutesBetween, type ClockTime, type TimeRange } from '@/lib/clockTime';
import { DAYS_PER_WEEK, formatWeekday, type Weekday } from '@/lib/weekday';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';

type ClassTiming =
  | { phase: 'finished' }
  | { phase: 'running'; percent: number; minutesLeft: number }
  | { phase: 'next'; minutesUntilStart: number }
  | { phase: 'later' };

export type AgendaClass = ScheduledClass & { timing: ClassTiming };

type ClassDay = { title: string; classes: AgendaClass[] };

type ClassAgenda = {
  todayClasses: AgendaClass[];
  /** Set when nothing is left today and the timetable has a class. */
  nextClassDay: ClassDay | null;
};

/** Shared objects, so that a memoized row does not render again while its phase is unchanged. */
const FINISHED_TIMING: ClassTiming = { phase: 'finished' };
const LATER_TIMING: ClassTiming = { phase: 'later' };

function getTiming(
  { startTime, endTime }: TimeRange,
  time: ClockTime,
  nextStartTime: ClockTime | undefined,
): ClassTiming {
  if (endTime <= time) {
    return FINISHED_TIMING;
  }
  if (startTime <= time) {
    const percent = calculatePercent(
      countMinutesBetween(startTime, time),
      countMinutesBetween(startTime, endTime),
    );
    return { phase: 'running', percent, minutesLeft: countMinutesBetween(time, endTime) };
  }
  return startTime === nextStartTime
    ? { phase: 'next', minutesUntilStart: countMinutesBetween(time, startTime) }
    : LATER_TIMING;
}

function formatRelativeDay(day: Weekday, currentDay: Weekday): string {
  if (day === currentDay) {
    return `Next ${formatWeekday(day)}`;
  }
  return day === (currentDay % DAYS_PER_WEEK) + 1 ? 'Tomorrow' : formatWeekday(day);
}

function findNextClassDay(
  classes: readonly ScheduledClass[],
  currentDay: Weekday,
): ClassDay | null {
  const nextClass = classes.find(({ slot }) => slot.day > currentDay) ?? classes[0];
  if (!nextClass) {
    return null;
  }
  const { day } = nextClass.slot;
  return {
    title: formatRelativeDay(day, currentDay),
    classes: classes
      .filter(({ slot }) => slot.day === day)
      .map((scheduledClass) => ({ ...scheduledClass, timing: LATER_TIMING })),
  };
}

/** `classes` must be in the order of the week. */
export function createClassAgenda(
  classes: readonly ScheduledClass[],
  currentDay: Weekday,
  time: ClockTime,
): ClassAgenda {
  const dayClasses = classes.filter(({ slot }) => slot.day === currentDay);
  const nextStartTime = dayClasses.find(({ slot }) => slot.startTime > time)?.slot.startTime;
  const todayClasses = dayClasses.map((scheduledClass) => ({
    ...scheduledClass,
    timing: getTiming(scheduledClass.slot, time, nextStartTime),
  }));
  const isDayFinished = todayClasses.every(({ timing }) => timing.phase === 'finished');
  return {
    todayClasses,
    nextClassDay: isDayFinished ? findNextClassDay(classes, currentDay) : null,
  };
}
