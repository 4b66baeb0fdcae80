import {
  classifySectionTitle,
  type SectionKind,
} from '@/modules/courses/model/syllabus/classifySectionTitle';
import { isSeparatedList } from '@/modules/courses/model/syllabus/separators';
import { isNestedUnder } from '@/modules/courses/model/syllabus/skipParents';
import { FULL_LINE_MIN_LENGTH } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine, SkipReason } from '@/modules/courses/model/syllabus/types';

type Section = { skipReason: SkipReason; title: OutlineLine; items: OutlineLine[] };

const SINGLE_MIXED_CASE_WORD = /^[A-Za-z][a-z]+$/;
// Alone and without a colon, these are topics of Android, analytics and security courses.
const TOPIC_TERM = /^(?:activities|goals|policies|information|evaluation)$/i;
const OBJECTIVES_INTRODUCTION = /\bable to ?:?-?$/i;

/** Skips section titles, and the lines of sections that hold no topics, such as "Text Books". */
export function skipSections(lines: OutlineLine[]): OutlineLine[] {
  let section: Section | null = null;
  return lines.map((line, index) => {
    const sectionKind = classifyLine(line, lines[index + 1]);
    if (sectionKind === 'topics') {
      section = null;
      return { ...line, skipReason: 'heading' };
    }
    if (sectionKind !== null) {
      section = { skipReason: sectionKind, title: line, items: [] };
    } else if (section && isOutsideSection(line, lines[index + 1], section)) {
      section = null;
    } else if (section && line.kind === 'item') {
      section.items.push(line);
    }
    return section ? { ...line, skipReason: line.skipReason ?? section.skipReason } : line;
  });
}

function classifyLine(line: OutlineLine, next: OutlineLine | undefined): SectionKind | null {
  if (TOPIC_TERM.test(line.text)) {
    return null;
  }
  if (line.kind === 'heading') {
    return classifySectionTitle(line.text);
  }
  if (line.kind === 'item' && line.skipReason === null && !SINGLE_MIXED_CASE_WORD.test(line.text)) {
    // Without a body, "Table of contents" is a word-processing topic.
    return next && !isSiblingItem(next, line, 0) ? classifySectionTitle(line.text) : null;
  }
  if (line.kind !== 'plain') {
    return null;
  }
  if (OBJECTIVES_INTRODUCTION.test(line.text)) {
    return 'objective_section';
  }
  // Among plain lines, "References" is as likely to be a programming topic.
  const isAmbiguous = SINGLE_MIXED_CASE_WORD.test(line.text) && next?.kind !== 'item';
  const sectionKind = line.skipReason === null ? classifySectionTitle(line.text) : null;
  return isAmbiguous && sectionKind !== 'topics' ? null : sectionKind;
}

function isOutsideSection(
  line: OutlineLine,
  next: OutlineLine | undefined,
  { skipReason, title, items }: Section,
): boolean {
  const firstItem = items[0];
  const itemCount = firstItem?.level === title.level ? items.length : 0;
  if (line.kind === 'unit' || line.kind === 'heading' || isSiblingItem(line, title, itemCount)) {
    return true;
  }
  // A book title above its authors and publisher has the same shape.
  if (skipReason !== 'reference_section' && isParagraphTitle(line, next)) {
    return true;
  }
  return firstItem !== undefined && line.isAfterBlankLine && line.level < firstItem.level;
}

/** A numbered list inside a numbered section restarts at 1; itemCount is its length so far. */
function isSiblingItem(line: OutlineLine, title: OutlineLine, itemCount: number): boolean {
  const isInnerItem = isNestedUnder(line, title) || parseInt(line.marker, 10) === itemCount + 1;
  return title.kind === 'item' && line.kind === 'item' && !isInnerItem;
}

function isParagraphTitle({ text }: OutlineLine, next: OutlineLine | undefined): boolean {
  const isTitle = text.length < FULL_LINE_MIN_LENGTH && !text.endsWith('.');
  return (
    isTitle && next?.kind === 'plain' && next.skipReason === null && isSeparatedList(next.text)
  );
}
