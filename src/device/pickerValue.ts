import dayjs from 'dayjs';

import { toCalendarDate, type CalendarDate } from '@/lib/calendarDate';
import { toClockTime } from '@/lib/clockTime';
import type { PickerMode } from '@/services/Services';

/**
 * Converts a CalendarDate or a ClockTime to a local Date. A date is placed at noon and a time on
 * 15 January, away from the hour that a daylight-saving change skips.
 */
export function toPickerDate(mode: PickerMode, value: string): Date {
  const localText = mode === 'date' ? `${value}T12:00` : `${dayjs().year()}-01-15T${value}`;
  return dayjs(localText).toDate();
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'date' ? toCalendarDate(date) : toClockTime(date);
}

export function toPickerMaximum(maximumDate: CalendarDate | undefined): Date | undefined {
  return maximumDate === undefined ? undefined : dayjs(maximumDate).endOf('day').toDate();
}
