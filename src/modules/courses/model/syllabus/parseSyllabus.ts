import { applyInlineLabels } from '@/modules/courses/model/syllabus/applyInlineLabels';
import { cleanLines } from '@/modules/courses/model/syllabus/cleanLines';
import { flattenTables } from '@/modules/courses/model/syllabus/flattenTables';
import { joinWrappedLines } from '@/modules/courses/model/syllabus/joinWrappedLines';
import { markBareNumbers } from '@/modules/courses/model/syllabus/markBareNumbers';
import { markParagraphs } from '@/modules/courses/model/syllabus/markParagraphs';
import { markPlainHeadings } from '@/modules/courses/model/syllabus/markPlainHeadings';
import { normalizeLines } from '@/modules/courses/model/syllabus/normalizeLines';
import { parseOutline } from '@/modules/courses/model/syllabus/parseOutline';
import { resolveDuplicates } from '@/modules/courses/model/syllabus/resolveDuplicates';
import { skipDetailLines } from '@/modules/courses/model/syllabus/skipDetailLines';
import { skipParents } from '@/modules/courses/model/syllabus/skipParents';
import { skipPreamble } from '@/modules/courses/model/syllabus/skipPreamble';
import { skipProse } from '@/modules/courses/model/syllabus/skipProse';
import { skipSections } from '@/modules/courses/model/syllabus/skipSections';
import { splitRunInHeadings } from '@/modules/courses/model/syllabus/splitRunInHeadings';
import { splitTopicLists } from '@/modules/courses/model/syllabus/splitTopicLists';
import type { SyllabusParseResult } from '@/modules/courses/model/syllabus/types';

export const SYLLABUS_MAX_LENGTH = 50_000;
export const SYLLABUS_MAX_TOPIC_COUNT = 500;
/** Text with more lines than this is rejected without parsing. */
const MAX_LINE_COUNT = 5 * SYLLABUS_MAX_TOPIC_COUNT;
const LINE_WITH_LETTER = /\p{L}.*/gu;

/** Applied in order. A step never removes a line: it joins it, splits it or sets its skipReason. */
const OUTLINE_STEPS = [
  skipDetailLines,
  markBareNumbers,
  joinWrappedLines,
  splitRunInHeadings,
  applyInlineLabels,
  skipSections,
  skipProse,
  markParagraphs,
  markPlainHeadings,
  skipParents,
  skipPreamble,
  splitTopicLists,
  cleanLines,
  resolveDuplicates,
];

/**
 * Finds the topics in text copied from a PDF, web page or spreadsheet, in time linear in
 * text.length. A title that cannot be split may exceed TOPIC_TITLE_MAX_LENGTH.
 */
export function parseSyllabus(text: string): SyllabusParseResult {
  if (text.length > SYLLABUS_MAX_LENGTH) {
    return { status: 'text_too_long' };
  }
  const lineCount = text.match(LINE_WITH_LETTER)?.length ?? 0;
  if (lineCount > MAX_LINE_COUNT) {
    return { status: 'too_many_topics' };
  }
  const outline = parseOutline(flattenTables(normalizeLines(text)));
  const lines = OUTLINE_STEPS.reduce((current, applyStep) => applyStep(current), outline);
  const entries = lines.map((line) => ({ title: line.text, skipReason: line.skipReason }));
  const topicCount = entries.filter((entry) => entry.skipReason === null).length;
  return topicCount > SYLLABUS_MAX_TOPIC_COUNT
    ? { status: 'too_many_topics' }
    : { status: 'parsed', entries };
}
