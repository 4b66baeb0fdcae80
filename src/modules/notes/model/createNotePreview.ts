import { foldText } from '@/lib/textSearch';

/** More than two lines hold on any phone. */
const PREVIEW_LENGTH = 200;
const LEADING_CONTEXT_LENGTH = 24;
const WHITESPACE = /\s+/g;
const SPLIT_SURROGATE_PAIR = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

function findPreviewStart(text: string, terms: readonly string[]): number {
  const foldedText = foldText(text);
  const matchIndex = Math.min(
    ...terms.map((term) => foldedText.indexOf(term)).filter((index) => index !== -1),
  );
  if (matchIndex === Infinity || matchIndex <= LEADING_CONTEXT_LENGTH) {
    return 0;
  }
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  const wordOffset = text.slice(contextIndex, matchIndex).search(WHITESPACE) + 1;
  return contextIndex + wordOffset;
}

/** Returns a single-line excerpt of `summary` that starts shortly before the first match. */
export function createNotePreview(summary: string, terms: readonly string[]): string {
  const text = summary.normalize();
  const startIndex = terms.length === 0 ? 0 : findPreviewStart(text, terms);
  const excerpt = text
    .slice(startIndex, startIndex + PREVIEW_LENGTH)
    .replace(SPLIT_SURROGATE_PAIR, '')
    .replace(WHITESPACE, ' ');
  return startIndex === 0 ? excerpt : `…${excerpt.trimStart()}`;
}
