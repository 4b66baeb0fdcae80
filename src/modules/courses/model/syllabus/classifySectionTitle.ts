import type { SkipReason } from '@/modules/courses/model/syllabus/types';

/** What a section holds: topics, or lines to skip for the given reason. */
export type SectionKind = 'topics' | SkipReason;

const TITLE_MAX_LENGTH = 60;
const WORD_SEPARATOR = /[\s:&/,.()–-]+/;

const SECTION_KEYWORDS: { kind: SectionKind; keyword: RegExp }[] = [
  { kind: 'objective_section', keyword: /^(?:objective|outcome|goal|aim|clo)s?$/ },
  { kind: 'reference_section', keyword: /^(?:book|textbook|reference|reading)s?$/ },
  { kind: 'reference_section', keyword: /^(?:bibliography|resources|materials)$/ },
  { kind: 'course_details', keyword: /^(?:description|information|rationale|prerequisites?)$/ },
  { kind: 'course_details', keyword: /^(?:assessments?|evaluation|examination|grading)$/ },
  {
    kind: 'course_details',
    keyword: /^(?:activities|assignments|homework|exercises|deliverables)$/,
  },
  { kind: 'course_details', keyword: /^(?:instructors?|attendance|policy|policies)$/ },
  { kind: 'course_details', keyword: /^(?:careers?|certifications|audience|eligibility|faqs?)$/ },
  { kind: 'topics', keyword: /^(?:syllabus|curriculum|contents?|outline)$/ },
  { kind: 'topics', keyword: /^(?:topics?|subjects|schedule)$/ },
];

/** Titles whose words are topics in other combinations, as in "Overview of DNS" or "Modules". */
const SECTION_PHRASES: { kind: SectionKind; phrase: RegExp }[] = [
  { kind: 'course_details', phrase: /^course (?:overview|summary|duration|delivery|fees?):?$/i },
  { kind: 'course_details', phrase: /^who (?:should|can) (?:attend|join|take|enrol)/i },
  { kind: 'course_details', phrase: /^(?:about th(?:e|is) course|frequently asked questions)/i },
  { kind: 'topics', phrase: /^(?:course modules|what you(?:['’]ll| will) learn)[:?]?$/i },
];

/** Words that can accompany a keyword without making the title a topic. */
const QUALIFIERS = [
  /^(?:course|student|learning|weekly|text|target|practical)$/,
  /^(?:suggested|recommended|required|intended|expected|popular|useful)$/,
  /^(?:additional|further|detailed|tentative|covered)$/,
  /^(?:scheme|methods|breakdown|scale|criteria|table|opportunities)$/,
  /^(?:of|the|and|some)$/,
];

/**
 * Classifies a title that is a section phrase or consists only of section keywords and qualifiers,
 * so "Reference Books" is a section title and "Object references" is not.
 */
export function classifySectionTitle(title: string): SectionKind | null {
  if (title.length > TITLE_MAX_LENGTH) {
    return null;
  }
  const kinds = title
    .toLowerCase()
    .replace('(s)', 's')
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '' && !QUALIFIERS.some((qualifier) => qualifier.test(word)))
    .map(classifyKeyword);
  const phraseKind = SECTION_PHRASES.find(({ phrase }) => phrase.test(title))?.kind;
  return (kinds.includes(null) ? phraseKind : kinds[0]) ?? null;
}

function classifyKeyword(word: string): SectionKind | null {
  return SECTION_KEYWORDS.find(({ keyword }) => keyword.test(word))?.kind ?? null;
}
