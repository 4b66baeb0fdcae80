import {
  COMMA,
  countSeparators,
  DASH,
  SEMICOLON,
} from '@/modules/courses/model/syllabus/separators';
import { FULL_LINE_MIN_LENGTH } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const COURSE_REFERENCE = /\bthis (?:course|program(?:me)?|subject|unit|module|syllabus|book)\b/i;
const READER_REFERENCE = /\b(?:students?|learners?|participants?|you|we) (?:will|should|must)\b/i;
const MODAL_PASSIVE = /\b(?:will|shall|should|may|must) be\b/i;
// The word count excludes topics such as "Hello, world!".
const LONG_EXCLAMATION = /^(?:\S+ ){6}.*!$/;
const PROSE_PATTERNS = [COURSE_REFERENCE, READER_REFERENCE, MODAL_PASSIVE, LONG_EXCLAMATION];
// After a question word these belong to a topic, as in "What is DNS".
const PRONOUN_OR_VERB = /(?<!(?:what|why|how) )\b(?:we|our|you|is|are)\b/i;
const FINAL_SENTENCE_MARK = /[.!]$/;
/** A list of topics has fewer characters per separator. */
const CLAUSE_MIN_LENGTH = 50;

/** Skips sentences about the course, which would otherwise be split at their commas. */
export function skipProse(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line) =>
    line.skipReason === null && line.kind === 'plain' && isProse(line.text)
      ? { ...line, skipReason: 'course_details' }
      : line,
  );
}

function isProse(text: string): boolean {
  return PROSE_PATTERNS.some((pattern) => pattern.test(text)) || isLongSentence(text);
}

function isLongSentence(text: string): boolean {
  return (
    text.length >= FULL_LINE_MIN_LENGTH &&
    FINAL_SENTENCE_MARK.test(text) &&
    PRONOUN_OR_VERB.test(text) &&
    text.length >= countSeparators(text, [COMMA, SEMICOLON, DASH]) * CLAUSE_MIN_LENGTH
  );
}
