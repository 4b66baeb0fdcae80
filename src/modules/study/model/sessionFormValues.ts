import {
  validateSession,
  type SessionInput,
  type SessionValidationContext,
} from '@/domain/studySession';
import type { FieldErrors } from '@/domain/validation';
import type { CalendarDate, DateRange } from '@/lib/calendarDate';
import { splitMinutes } from '@/lib/duration';
import { parseHoursInput, parseMinutesInput } from '@/modules/study/model/durationInput';

type DurationText = { hours: string; minutes: string };

export type SessionFormValues = Omit<SessionInput, 'minutes'> & DurationText;

/** Returns today, or Sunday if `week` is in the past. */
export function getDefaultSessionDate(week: DateRange, today: CalendarDate): CalendarDate {
  return week.end < today ? week.end : today;
}

/** A part that is 0 is left blank. */
export function toDurationText(totalMinutes: number): DurationText {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return { hours: hours === 0 ? '' : String(hours), minutes: minutes === 0 ? '' : String(minutes) };
}

export function parseDurationText({ hours, minutes }: DurationText): number {
  return parseHoursInput(hours) + parseMinutesInput(minutes);
}

export function toSessionFormValues({
  date,
  minutes,
  courseId,
  note,
}: SessionInput): SessionFormValues {
  return { date, ...toDurationText(minutes), courseId, note };
}

export function toSessionInput(values: SessionFormValues): SessionInput {
  const { date, courseId, note } = values;
  return { date, minutes: parseDurationText(values), courseId, note };
}

/** Chooses the field that shows `durationError`, unless one of the two is not a number. */
function locateDurationError(
  duration: DurationText,
  durationError: string | undefined,
): FieldErrors<DurationText> {
  const hourMinutes = parseHoursInput(duration.hours);
  if (Number.isNaN(hourMinutes)) {
    return { hours: 'Enter a number, like 1 or 1.5' };
  }
  if (Number.isNaN(parseMinutesInput(duration.minutes))) {
    return { minutes: 'Enter a whole number, like 30' };
  }
  return hourMinutes > 0 ? { hours: durationError } : { minutes: durationError };
}

export function validateSessionForm(
  sessionId: string,
  values: SessionFormValues,
  context: SessionValidationContext,
): FieldErrors<SessionFormValues> {
  const { minutes: durationError, ...otherErrors } = validateSession(
    sessionId,
    toSessionInput(values),
    context,
  );
  return { ...otherErrors, ...locateDurationError(values, durationError) };
}
