export const SEMICOLON = /[;；]/g;
/** Excludes a comma between digits, as in "10,000". */
export const COMMA = /(?<!\p{Nd})[,，、،]|[,，、،](?!\p{Nd})/gu;
/** Excludes the hyphens in "On-page", "ls -l" and "single- and multi-user". */
export const DASH = / [–—]|[–—] | - | -(?=\p{Lu})|- (?!and |or |to |& )/gu;
export const HYPHEN = /-/g;
export const SENTENCE_END = /[।。]|\.(?<!\b(?:[Vv]s|e\.g|i\.e)\.) (?=\p{Lu})/gu;

const INNERMOST_BRACKETS = /\([^()]*\)|\[[^[\]]*\]/g;
const LIST_MIN_SEPARATOR_COUNT = 2;

/** Splits text at each match of the global pattern separator that is outside brackets. */
export function splitAtSeparator(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const match of maskBrackets(text).matchAll(separator)) {
    parts.push(text.slice(startIndex, match.index));
    startIndex = match.index + match[0].length;
  }
  parts.push(text.slice(startIndex));
  return parts;
}

/** Counts the matches of the global patterns separators that are outside brackets. */
export function countSeparators(text: string, separators: RegExp[]): number {
  const maskedText = maskBrackets(text);
  return separators.flatMap((separator) => maskedText.match(separator) ?? []).length;
}

export function isSeparatedList(text: string): boolean {
  return countSeparators(text, [SEMICOLON, COMMA, DASH]) >= LIST_MIN_SEPARATOR_COUNT;
}

/** Overwrites bracketed text, nested up to two levels, without changing any index. */
function maskBrackets(text: string): string {
  return text.replace(INNERMOST_BRACKETS, createMask).replace(INNERMOST_BRACKETS, createMask);
}

function createMask(text: string): string {
  return '_'.repeat(text.length);
}
