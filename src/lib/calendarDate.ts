import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DATE_PATTERN_SOURCE } from '@/lib/datePattern';
import { DAYS_PER_WEEK, WEEKDAYS, type Weekday } from '@/lib/weekday';

dayjs.extend(utc);

/** A YYYY-MM-DD date without a time zone. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export type DateRange = { start: CalendarDate; end: CalendarDate };

const DATE_FORMAT = 'YYYY-MM-DD';
const DATE_PATTERN = new RegExp(`^${DATE_PATTERN_SOURCE}$`);

export function isCalendarDate(value: unknown): value is CalendarDate {
  return typeof value === 'string' && DATE_PATTERN.test(value);
}

/** Parses in UTC, where each day has 24 hours, so daylight saving cannot affect arithmetic. */
export function parseCalendarDate(date: CalendarDate): Dayjs {
  return dayjs.utc(date);
}

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function getCurrentDate(): CalendarDate {
  return toCalendarDate(new Date());
}

/** The result is negative when `date` is before `today`. */
export function countDaysUntil(date: CalendarDate, today: CalendarDate): number {
  return parseCalendarDate(date).diff(parseCalendarDate(today), 'day');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseCalendarDate(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getWeekday(date: CalendarDate): Weekday {
  const dayIndex = parseCalendarDate(date).day();
  return dayIndex === 0 ? 7 : dayIndex;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - getWeekday(date));
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeek(date: CalendarDate): DateRange {
  const start = getWeekStart(date);
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

export function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return WEEKDAYS.map((day) => addDays(weekStart, day - 1));
}
