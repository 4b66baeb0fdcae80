import { classifySectionTitle } from '@/modules/courses/model/syllabus/classifySectionTitle';
import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import { isSeparatedList } from '@/modules/courses/model/syllabus/separators';
import { FULL_LINE_MIN_LENGTH } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/** A longer line is wider than a page, so its source does not wrap lines. */
const WRAPPED_LINE_MAX_LENGTH = 160;
const FINAL_SEPARATOR = /(?:[,;–—]|(?<!:)-)$/;
const FINAL_CONNECTIVE = / (?:and|of|the|&)$/;
const FINAL_PUNCTUATION = /[.।。?!:]$/;
const FINAL_WORD_HYPHEN = /\p{L}-$/u;
const LABEL_START = /^\p{Lu}[\p{L} ]{1,40}:/u;
const LOWER_CASE_START = /^\p{Ll}/u;

/** Joins the lines that a PDF or an editor broke at the edge of the page. */
export function joinWrappedLines(lines: OutlineLine[]): OutlineLine[] {
  const joinedLines: OutlineLine[] = [];
  // Only the last source line is inspected, so a long paragraph is not scanned once per line.
  let previousText = '';
  for (const line of lines) {
    const target = joinedLines.at(-1);
    if (target && isContinuation(line, target, previousText)) {
      const space = FINAL_WORD_HYPHEN.test(previousText) ? '' : ' ';
      target.text += space + `${line.marker} ${line.text}`.trim();
    } else {
      joinedLines.push({ ...line });
    }
    previousText = line.text;
  }
  return joinedLines;
}

function isContinuation(line: OutlineLine, target: OutlineLine, previousText: string): boolean {
  const isAfterHeading = target.level < OUTLINE_LEVELS.unit;
  if (isAfterHeading || line.isAfterBlankLine || line.skipReason !== null) {
    return false;
  }
  // After a paragraph with a label, such as "Cabling:", the next label starts another paragraph.
  if (LABEL_START.test(line.text) && LABEL_START.test(target.text)) {
    return false;
  }
  // A separator that wrapped to the start of a line was parsed as a bullet.
  if (line.marker === '–') {
    return target.kind === 'plain' && previousText.includes(' – ');
  }
  return (
    line.kind === 'plain' &&
    isWrapped(previousText, line.text) &&
    (LOWER_CASE_START.test(line.text) || classifySectionTitle(line.text) === null)
  );
}

function isWrapped(text: string, nextText: string): boolean {
  if (FINAL_SEPARATOR.test(text) || FINAL_CONNECTIVE.test(text)) {
    return true;
  }
  if (text.length < FULL_LINE_MIN_LENGTH || FINAL_PUNCTUATION.test(text)) {
    return false;
  }
  return (
    LOWER_CASE_START.test(nextText) ||
    (text.length <= WRAPPED_LINE_MAX_LENGTH && isSeparatedList(text))
  );
}
