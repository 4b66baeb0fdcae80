type TextSegment = { text: string; isMatch: boolean };

const ACCENTED_LATIN_LETTER = /[\u00C0-\u024F\u1E00-\u1EFF]/g;
const WHITESPACE = /\s+/;
const MICRO_SIGN = '\u00B5';
const GREEK_SMALL_MU = '\u03BC';

/** Latin letters that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = { đ: 'd', ı: 'i', ł: 'l', ø: 'o' };

function toBaseLetter(letter: string): string {
  const baseLetter = letter.normalize('NFD').charAt(0).toLowerCase();
  return BASE_LETTERS[baseLetter] ?? baseLetter;
}

/**
 * Removes case in every script, and accents from Latin letters. Each index in the result is also
 * the index of the same character in `text.normalize()`, so "ß" does not become "ss".
 */
export function foldText(text: string): string {
  return text
    .normalize()
    .replace(ACCENTED_LATIN_LETTER, toBaseLetter)
    .toLowerCase()
    .replaceAll('ς', 'σ')

    .replaceAll(MICRO_SIGN, GREEK_SMALL_MU);
}

export function parseSearchTerms(query: string): string[] {
  const words = new Set(foldText(query).split(WHITESPACE));
  return [...words].filter((word) => word !== '');
}

export function containsAllTerms(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

/** Returns one flag per index of `foldedText`: whether a term covers it. */
function createMatchMask(foldedText: string, terms: readonly string[]): boolean[] {
  const mask = Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      mask.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return mask;
}

/** Splits `text` into alternating matched and unmatched segments. */
export function splitByMatches(text: string, terms: readonly string[]): TextSegment[] {
  const normalizedText = text.normalize();
  const mask = createMatchMask(foldText(text), terms);
  const segments: TextSegment[] = [];
  let startIndex = 0;
  while (startIndex < mask.length) {
    const isMatch = mask[startIndex] === true;
    const changeIndex = mask.indexOf(!isMatch, startIndex);
    const endIndex = changeIndex === -1 ? mask.length : changeIndex;
    segments.push({ text: normalizedText.slice(startIndex, endIndex), isMatch });
    startIndex = endIndex;
  }
  return segments;
}
