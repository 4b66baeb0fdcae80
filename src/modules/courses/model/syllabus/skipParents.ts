import { cleanTitle } from '@/modules/courses/model/syllabus/cleanTitle';
import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const NESTING_MIN_INDENT_WIDTH = 2;

/** Skips each line that has lines nested under it, and sets parentTitle on those lines. */
export function skipParents(lines: OutlineLine[]): OutlineLine[] {
  const parentByChild = findParents(lines.filter((line) => line.skipReason === null));
  const parents = new Set(parentByChild.values());
  const titleByParent = new Map([...parents].map((parent) => [parent, cleanTitle(parent.text)]));
  const parentLevels = new Set([...parents].map((parent) => parent.level));
  return lines.map((line, index) => {
    // A label above prose is not a topic, nor is such a heading beside headings that hold topics.
    const isHeading =
      line.level === OUTLINE_LEVELS.label ||
      (line.kind === 'heading' && parentLevels.has(line.level));
    const isProseHeading = isHeading && lines[index + 1]?.skipReason === 'course_details';
    const parent = parentByChild.get(line);
    return {
      ...line,
      parentTitle: (parent && titleByParent.get(parent)) ?? null,
      skipReason: line.skipReason ?? (parents.has(line) || isProseHeading ? 'heading' : null),
    };
  });
}

function findParents(lines: OutlineLine[]): Map<OutlineLine, OutlineLine> {
  const parentByChild = new Map<OutlineLine, OutlineLine>();
  for (const [index, line] of lines.entries()) {
    let candidate = lines[index - 1];
    while (candidate && !isNestedUnder(line, candidate)) {
      candidate = parentByChild.get(candidate);
    }
    if (candidate) {
      parentByChild.set(line, candidate);
    }
  }
  return parentByChild;
}

export function isNestedUnder(line: OutlineLine, candidate: OutlineLine): boolean {
  const indentDifference = line.indentWidth - candidate.indentWidth;
  const isIndentSignificant =
    isListLine(line) &&
    isListLine(candidate) &&
    Math.abs(indentDifference) >= NESTING_MIN_INDENT_WIDTH;
  return isIndentSignificant ? indentDifference > 0 : line.level > candidate.level;
}

function isListLine({ kind }: OutlineLine): boolean {
  return kind === 'item' || kind === 'plain';
}
