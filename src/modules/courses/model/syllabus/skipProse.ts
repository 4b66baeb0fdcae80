import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const COURSE_REFERENCE = /\bthis (?:course|subject|unit|module|syllabus)\b/i;
const READER_REFERENCE = /\b(?:students?|learners?|you|we) (?:will|should|must)\b/i;
const MODAL_PASSIVE = /\b(?:will|shall|should|may|must) be\b/i;
const PROSE_PATTERNS = [COURSE_REFERENCE, READER_REFERENCE, MODAL_PASSIVE];

/** Skips sentences about the course, which would otherwise be split at their commas. */
export function skipProse(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line) =>
    line.skipReason === null && isProse(line) ? { ...line, skipReason: 'course_details' } : line,
  );
}

function isProse({ kind, text }: OutlineLine): boolean {
  return kind === 'plain' && PROSE_PATTERNS.some((pattern) => pattern.test(text));
}
