import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/**
 * Treats two or more plain lines directly below a numbered item as its bullets. Copying a web page
 * drops the bullet characters.
 */
export function nestUnmarkedLists(lines: OutlineLine[]): OutlineLine[] {
  let isInList = false;
  return lines.map((line, index) => {
    const startsList = isNumberedItem(lines[index - 1]) && isAdjacentPlainLine(lines[index + 1]);
    isInList = isAdjacentPlainLine(line) && (isInList || startsList);
    return isInList ? { ...line, kind: 'item', level: OUTLINE_LEVELS.bullet } : line;
  });
}

function isNumberedItem(line: OutlineLine | undefined): boolean {
  return line?.kind === 'item' && line.level < OUTLINE_LEVELS.bullet;
}

function isAdjacentPlainLine(line: OutlineLine | undefined): boolean {
  return line?.kind === 'plain' && !line.isAfterBlankLine;
}
