export const MS_PER_SECOND = 1000;
const SECONDS_PER_MINUTE = 60;
export const MS_PER_MINUTE = SECONDS_PER_MINUTE * MS_PER_SECOND;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function splitMinutes(totalMinutes: number): { hours: number; minutes: number } {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Examples: "45 min", "4 h", "1 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const { hours, minutes } = splitMinutes(totalMinutes);
  if (minutes === 0) {
    return `${hours} h`;
  }
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

/** Rounds to `decimalCount` decimal places. */
export function toDecimalHours(totalMinutes: number, decimalCount: number): number {
  return Number((totalMinutes / MINUTES_PER_HOUR).toFixed(decimalCount));
}
