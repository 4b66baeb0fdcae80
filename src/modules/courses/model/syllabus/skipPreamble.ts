import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/** Skips the plain lines and headings above the first unit or item, such as the course title. */
export function skipPreamble(lines: OutlineLine[]): OutlineLine[] {
  const outlineStartIndex = lines.findIndex(isUnitOrItem);
  if (outlineStartIndex < 0) {
    return lines;
  }
  const preamble = new Set(lines.slice(0, outlineStartIndex).filter(isPlainOrHeading));
  const startsWithUnit = lines[outlineStartIndex]?.kind === 'unit';
  // Plain lines that are not outnumbered by the items below them are the topic list itself.
  if (!startsWithUnit && preamble.size >= lines.filter(isUnitOrItem).length) {
    return lines;
  }
  return lines.map((line) =>
    preamble.has(line) ? { ...line, skipReason: 'course_details' } : line,
  );
}

function isUnitOrItem({ kind, skipReason }: OutlineLine): boolean {
  return (kind === 'unit' || kind === 'item') && (skipReason === null || skipReason === 'heading');
}

function isPlainOrHeading({ kind, skipReason }: OutlineLine): boolean {
  return (kind === 'plain' || kind === 'heading') && skipReason === null;
}
