import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/** Gives the level of a label to a numbered or isolated line above a block of plain lines. */
export function markPlainHeadings(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line, index) => {
    const [first, second] = lines.slice(index + 1, index + 3);
    const isAboveBlock = isPlainTopic(first) && isPlainTopic(second) && !second?.isAfterBlankLine;
    const hasHeadingShape = first?.isAfterBlankLine
      ? isPlainTopic(line) && line.isAfterBlankLine
      : line.level === OUTLINE_LEVELS.number;
    return isAboveBlock && hasHeadingShape ? { ...line, level: OUTLINE_LEVELS.label } : line;
  });
}

function isPlainTopic(line: OutlineLine | undefined): boolean {
  return line?.level === OUTLINE_LEVELS.plain && line.skipReason === null;
}
