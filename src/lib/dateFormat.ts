import { parseCalendarDate, type CalendarDate, type DateRange } from '@/lib/calendarDate';

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

function isSameMonth(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 7) === second.slice(0, 7);
}

/** Appends the year when it differs from the year of `referenceDate`. */
function formatDate(date: CalendarDate, template: string, referenceDate: CalendarDate): string {
  const yearSuffix = isSameYear(date, referenceDate) ? '' : ' YYYY';
  return parseCalendarDate(date).format(template + yearSuffix);
}

/** Example: "Fri, 20 Mar". */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, 'ddd, D MMM', today);
}

/** Example: "Friday, 20 March". */
export function formatLongDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, 'dddd, D MMMM', today);
}

export function formatShortMonth(date: CalendarDate): string {
  return parseCalendarDate(date).format('MMM');
}

/** Examples: "9–15 Mar", "30 Mar – 5 Apr", "29 Dec 2025 – 4 Jan". */
export function formatDateRange({ start, end }: DateRange, today: CalendarDate): string {
  const endText = formatDate(end, 'D MMM', today);
  if (isSameMonth(start, end)) {
    return `${parseCalendarDate(start).date()}–${endText}`;
  }
  const startText = formatDate(start, 'D MMM', isSameYear(start, end) ? end : today);
  return `${startText} – ${endText}`;
}
