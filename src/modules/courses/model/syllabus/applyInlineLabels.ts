import { classifySectionTitle } from '@/modules/courses/model/syllabus/classifySectionTitle';
import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const LABEL_PREFIX = /^([^:]+):[ –-]*/;

/** Handles one-line sections: "Topics: A, B" becomes a paragraph; "Readings: C" is skipped. */
export function applyInlineLabels(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line) =>
    line.skipReason === null && line.kind !== 'unit' ? applyInlineLabel(line) : line,
  );
}

function applyInlineLabel(line: OutlineLine): OutlineLine {
  const label = LABEL_PREFIX.exec(line.text)?.[1];
  const text = line.text.replace(LABEL_PREFIX, '');
  const sectionKind = label && text ? classifySectionTitle(label) : null;
  if (sectionKind === 'topics') {
    return { ...line, kind: 'paragraph', level: OUTLINE_LEVELS.paragraph, text };
  }
  return { ...line, skipReason: sectionKind };
}
