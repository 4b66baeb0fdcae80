import { cleanTitle } from '@/modules/courses/model/syllabus/cleanTitle';
import { hasLetter } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine, SkipReason } from '@/modules/courses/model/syllabus/types';

const BARE_URL = /^<?(?:https?:\/\/|www\.)\S+$/i;
const PAGE_NUMBER = /^page \d+(?: of \d+)?$/i;
const TOTAL = /^total(?: [a-z]+){0,2}[ :=–-]+\d/i;
const CREDIT_COLUMNS = /\bL ?T ?P ?C\b/;
const COURSE_FIELD = /^(?:course|subject|paper) (?:code|title|name|type|no\.?) ?:/i;
const WORKLOAD_FIELD = /^(?:credits?|semester|duration|due|(?:\w+ )?(?:hours|marks)) ?:/i;
const NUMERIC_FIELD = /^(?:time|date|year|fees?|page no\.?) ?: ?\W?\d/i;
const CONTACT_FIELD = /^(?:lecturer|professor|teacher|contact) ?:|^e-?mail ?: ?[\w.]+@/i;
const COURSE_DETAILS = [
  PAGE_NUMBER,
  TOTAL,
  CREDIT_COLUMNS,
  COURSE_FIELD,
  WORKLOAD_FIELD,
  NUMERIC_FIELD,
  CONTACT_FIELD,
];

/** Skips the lines that are not topics wherever they appear. */
export function skipDetailLines(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line) => ({ ...line, skipReason: line.skipReason ?? findSkipReason(line) }));
}

function findSkipReason({ kind, text }: OutlineLine): SkipReason | null {
  // A unit without a title, such as "UNIT II", still delimits the outline.
  if (kind === 'unit') {
    return null;
  }
  if (!hasLetter(text)) {
    return 'no_words';
  }
  if (BARE_URL.test(text)) {
    return 'link';
  }
  const isDuration = cleanTitle(text) === '';
  return isDuration || COURSE_DETAILS.some((pattern) => pattern.test(text))
    ? 'course_details'
    : null;
}
