import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const BARE_NUMBER = /^(\d{1,2}) (?=\p{L})/u;

/** Marks "01 Links" as an item if its number is in sequence; "7 OSI layers" alone stays plain. */
export function markBareNumbers(lines: OutlineLine[]): OutlineLine[] {
  const numberedLines = lines.filter((line) => !Number.isNaN(parseLeadingNumber(line)));
  // Consecutive numbers have the same offset from their index.
  const offsets = numberedLines.map((line, index) => parseLeadingNumber(line) - index);
  const sequence = new Set(
    numberedLines.filter(
      (_, index) => offsets[index] === offsets[index - 1] || offsets[index] === offsets[index + 1],
    ),
  );
  return lines.map((line) => {
    const marker = BARE_NUMBER.exec(line.text)?.[1];
    const text = line.text.replace(BARE_NUMBER, '');
    return marker && line.kind === 'plain' && sequence.has(line)
      ? { ...line, kind: 'item', level: OUTLINE_LEVELS.number, marker, text }
      : line;
  });
}

function parseLeadingNumber({ marker, text }: OutlineLine): number {
  return parseInt(marker || text, 10);
}
