import { formatTwoDigits, MS_PER_MINUTE, MS_PER_SECOND, splitMinutes } from '@/lib/duration';

/** Examples: "04:18", "1:04:18". */
export function formatElapsedTime(elapsedMs: number): string {
  const { hours, minutes } = splitMinutes(Math.floor(elapsedMs / MS_PER_MINUTE));
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  const minuteText = `${formatTwoDigits(minutes)}:${formatTwoDigits(seconds)}`;
  return hours === 0 ? minuteText : `${hours}:${minuteText}`;
}
