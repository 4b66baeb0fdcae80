/** A line of at least this many characters is assumed to fill the width of its page. */
export const FULL_LINE_MIN_LENGTH = 70;

const LETTER = /\p{L}/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
  return LETTER_OR_DIGIT.test(text);
}
