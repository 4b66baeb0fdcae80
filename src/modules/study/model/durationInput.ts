import { MINUTES_PER_HOUR } from '@/lib/duration';
import { parseDecimal } from '@/lib/parseDecimal';

const HOUR_UNIT = /h(?:ours?|rs?)?$/i;
const MINUTE_UNIT = /m(?:inutes?|ins?)?$/i;

function parseQuantity(text: string, unit: RegExp): number {
  const trimmedText = text.trim();
  return trimmedText === '' ? 0 : (parseDecimal(trimmedText.replace(unit, '')) ?? NaN);
}

/** Converts hours such as "7,5" or "10 h" to whole minutes. Blank text gives 0, and other text NaN. */
export function parseHoursInput(text: string): number {
  return Math.round(parseQuantity(text, HOUR_UNIT) * MINUTES_PER_HOUR);
}

/** Parses whole minutes such as "45" or "45 min". Blank text gives 0, and other text NaN. */
export function parseMinutesInput(text: string): number {
  const minutes = parseQuantity(text, MINUTE_UNIT);
  return Number.isInteger(minutes) ? minutes : NaN;
}
