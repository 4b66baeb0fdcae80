import { formatTwoDigits, MINUTES_PER_DAY, MINUTES_PER_HOUR, splitMinutes } from '@/lib/duration';
import { preventLineBreaks } from '@/lib/preventLineBreaks';

/** An HH:mm time without a date or time zone. String order is chronological order. */
export type ClockTime = string;

export type TimeRange = { startTime: ClockTime; endTime: ClockTime };

export const TIME_FORMATS = ['24h', '12h'] as const;
export type TimeFormat = (typeof TIME_FORMATS)[number];

export const TIME_PATTERN_SOURCE = /(?:[01]\d|2[0-3]):[0-5]\d/.source;

const TIME_PATTERN = new RegExp(`^${TIME_PATTERN_SOURCE}$`);

export function isClockTime(value: unknown): value is ClockTime {
  return typeof value === 'string' && TIME_PATTERN.test(value);
}

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** A `minuteOfDay` past the end of the day gives 23:59. */
export function fromMinuteOfDay(minuteOfDay: number): ClockTime {
  const { hours, minutes } = splitMinutes(Math.min(minuteOfDay, MINUTES_PER_DAY - 1));
  return `${formatTwoDigits(hours)}:${formatTwoDigits(minutes)}`;
}

/** Returns the time of `instant` in the device's time zone. */
export function toClockTime(instant: Date): ClockTime {
  return fromMinuteOfDay(instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes());
}

export function getCurrentTime(): ClockTime {
  return toClockTime(new Date());
}

export function countMinutesBetween(startTime: ClockTime, endTime: ClockTime): number {
  return toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
}

/** Examples: "14:05", "2:05 PM". */
export function formatClockTime(time: ClockTime, timeFormat: TimeFormat): string {
  if (timeFormat === '24h') {
    return time;
  }
  const { hours, minutes } = splitMinutes(toMinuteOfDay(time));
  const period = hours < 12 ? 'AM' : 'PM';
  return preventLineBreaks(`${hours % 12 || 12}:${formatTwoDigits(minutes)} ${period}`);
}

export function formatTimeRange(range: TimeRange, timeFormat: TimeFormat): string {
  return [range.startTime, range.endTime]
    .map((time) => formatClockTime(time, timeFormat))
    .join('–');
}
