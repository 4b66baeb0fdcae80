/** ISO weekday numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const DAYS_PER_WEEK = WEEKDAYS.length;

export type Weekday = (typeof WEEKDAYS)[number];

const WEEKDAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export function formatWeekday(day: Weekday): string {
  return WEEKDAY_NAMES[day];
}

export function formatShortWeekday(day: Weekday): string {
  return WEEKDAY_NAMES[day].slice(0, 3);
}
