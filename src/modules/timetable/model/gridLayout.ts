import { createRange, groupBy } from '@/lib/arrays';
import { toMinuteOfDay } from '@/lib/clockTime';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/duration';
import { WEEKDAYS, type Weekday } from '@/lib/weekday';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';

type ClassInterval = ScheduledClass & { startMinute: number; endMinute: number };

export type GridBlock = ClassInterval & { columnIndex: number; columnCount: number };

export type GridDay = { day: Weekday; blocks: GridBlock[]; maxColumnCount: number };

/** `endHour` is exclusive. */
export type HourRange = { startHour: number; endHour: number };

type GridLayout = { days: GridDay[]; hourRange: HourRange };

const DEFAULT_HOUR_RANGE: HourRange = { startHour: 8, endHour: 17 };
const FRIDAY = 5;
/** A shorter class is drawn this long, which fits one line of text. */
const MIN_BLOCK_MINUTES = 15;

function createInterval(scheduledClass: ScheduledClass): ClassInterval {
  const { startTime, endTime } = scheduledClass.slot;
  const startMinute = Math.min(toMinuteOfDay(startTime), MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  const endMinute = Math.max(toMinuteOfDay(endTime), startMinute + MIN_BLOCK_MINUTES);
  return { ...scheduledClass, startMinute, endMinute };
}

/** Splits `intervals`, sorted by start, into clusters that are connected by overlaps. */
function clusterIntervals(intervals: readonly ClassInterval[]): ClassInterval[][] {
  const clusters: ClassInterval[][] = [];
  let clusterEndMinute = 0;
  for (const interval of intervals) {
    if (interval.startMinute >= clusterEndMinute) {
      clusters.push([]);
    }
    clusters.at(-1)?.push(interval);
    clusterEndMinute = Math.max(clusterEndMinute, interval.endMinute);
  }
  return clusters;
}

/** Puts each interval in the first column that is free at its start. */
function assignColumns(cluster: readonly ClassInterval[]): GridBlock[] {
  const columnEndMinutes: number[] = [];
  const placements = cluster.map((interval) => {
    const freeIndex = columnEndMinutes.findIndex((endMinute) => endMinute <= interval.startMinute);
    const columnIndex = freeIndex === -1 ? columnEndMinutes.length : freeIndex;
    columnEndMinutes[columnIndex] = interval.endMinute;
    return { interval, columnIndex };
  });
  return placements.map(({ interval, columnIndex }) => ({
    ...interval,
    columnIndex,
    columnCount: columnEndMinutes.length,
  }));
}

function createGridDay(day: Weekday, intervals: readonly ClassInterval[] = []): GridDay {
  const blocks = clusterIntervals(intervals).flatMap(assignColumns);
  return { day, blocks, maxColumnCount: Math.max(1, ...blocks.map((block) => block.columnCount)) };
}

function getHourRange(intervals: readonly ClassInterval[]): HourRange {
  const startHours = intervals.map(({ startMinute }) => Math.floor(startMinute / MINUTES_PER_HOUR));
  const endHours = intervals.map(({ endMinute }) => Math.ceil(endMinute / MINUTES_PER_HOUR));
  return {
    startHour: Math.min(DEFAULT_HOUR_RANGE.startHour, ...startHours),
    endHour: Math.max(DEFAULT_HOUR_RANGE.endHour, ...endHours),
  };
}

export function listHours({ startHour, endHour }: HourRange): number[] {
  return createRange(startHour, endHour);
}

/** `classes` must be in the order of the week. A weekend day appears only if it has classes. */
export function createGridLayout(classes: readonly ScheduledClass[]): GridLayout {
  const intervals = classes.map(createInterval);
  const intervalsByDay = groupBy(intervals, ({ slot }) => slot.day);
  return {
    days: WEEKDAYS.filter((day) => day <= FRIDAY || intervalsByDay.has(day)).map((day) =>
      createGridDay(day, intervalsByDay.get(day)),
    ),
    hourRange: getHourRange(intervals),
  };
}
