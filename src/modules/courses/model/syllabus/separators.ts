export const SEMICOLON = /[;；]/g;
/** Excludes a comma between digits, as in "10,000". */
export const COMMA = /(?<!\p{Nd})[,，、،]|[,，、،](?!\p{Nd})/gu;
/** Excludes the hyphens in "On-page", "ls -l" and "single- and multi-user". */
export const DASH = / [–—]|[–—] | - | -(?=\p{Lu})|- (?!and |or |to |& )/gu;
/** Excludes a hyphen next to a short word, as in "off-page" and "peer-to-peer". */
export const HYPHEN = /(?<=\w{4})-(?=\w{3})/g;
export const SENTENCE_END = /[।。]|\.(?<!\b(?:[Vv]s|e\.g|i\.e)\.) (?=\p{Lu})/gu;

const INNERMOST_BRACKETS = /\([^()]*\)|\[[^[\]]*\]/g;
// Verbs that share an object, as in "opening, saving and closing files".
const GERUND_SERIES = /\b(?:[A-Za-z]{2,15}ing, ){1,6}[a-z]{2,15}ing,? and [a-z]{2,15}ing(?= \w)/g;
const LIST_MIN_SEPARATOR_COUNT = 2;
/** Fewer hyphens are assumed to be inside words, as in "real-time". */
const LIST_MIN_HYPHEN_COUNT = 4;

/** Splits text at each match of the global pattern separator that is outside a phrase. */
export function splitAtSeparator(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const match of maskPhrases(text).matchAll(separator)) {
    parts.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  parts.push(text.slice(startIndex));
  return parts;
}

/** Counts the matches of the global patterns separators that are outside a phrase. */
export function countSeparators(text: string, separators: RegExp[]): number {
  const maskedText = maskPhrases(text);
  return separators.flatMap((separator) => maskedText.match(separator) ?? []).length;
}

export function isSeparatedList(text: string): boolean {
  return (
    countSeparators(text, [SEMICOLON, COMMA, DASH]) >= LIST_MIN_SEPARATOR_COUNT ||
    isHyphenSeparated(text)
  );
}

export function isHyphenSeparated(text: string): boolean {
  const hyphenCount = countSeparators(text, [HYPHEN]);
  return hyphenCount >= LIST_MIN_HYPHEN_COUNT && hyphenCount > countSeparators(text, [COMMA]);
}

/** Overwrites gerund series and brackets, nested up to two levels, without changing any index. */
function maskPhrases(text: string): string {
  return text
    .replace(INNERMOST_BRACKETS, createMask)
    .replace(INNERMOST_BRACKETS, createMask)
    .replace(GERUND_SERIES, createMask);
}

function createMask(text: string): string {
  return '_'.repeat(text.length);
}
