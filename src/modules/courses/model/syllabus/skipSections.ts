import {
  classifySectionTitle,
  type SectionKind,
} from '@/modules/courses/model/syllabus/classifySectionTitle';
import type { OutlineLine, SkipReason } from '@/modules/courses/model/syllabus/types';

type Section = { skipReason: SkipReason; firstItem: OutlineLine | null };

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
      section = { skipReason: sectionKind, firstItem: null };
    } else if (section && isOutsideSection(line, section)) {
      section = null;
    } else if (section && line.kind === 'item') {
      section.firstItem ??= line;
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

function isOutsideSection(line: OutlineLine, { firstItem }: Section): boolean {
  if (line.kind === 'unit' || line.kind === 'heading') {
    return true;
  }
  return firstItem !== null && line.isAfterBlankLine && line.level < firstItem.level;
}
