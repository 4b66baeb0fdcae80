/** Code points of zero on Arabic, Persian, Devanagari and Bengali keypads. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];
const DECIMAL_SEPARATOR = /[,\u066B]/;
/** Three decimal places are rejected, because "1,000" may also mean one thousand. */
const DECIMAL_PATTERN = /^(?:\d+\.?|\d*\.\d{1,2})$/;

function toAsciiDigit(character: string): string {
  const offsets = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
  return offsets.find((offset) => offset >= 0 && offset <= 9)?.toString() ?? character;
}

/** Parses a non-negative number with a decimal point or comma. Other text gives null. */
export function parseDecimal(text: string): number | null {
  const asciiText = Array.from(text.normalize('NFKC').trim(), toAsciiDigit)
    .join('')
    .replace(DECIMAL_SEPARATOR, '.');
  return DECIMAL_PATTERN.test(asciiText) ? Number(asciiText) : null;
}
