import { TOPIC_TITLE_MAX_LENGTH } from '@/domain/topic';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/**
 * Renames a title that recurs under another parent to "Parent: Title", and skips any other
 * repetition. Titles are compared without case.
 */
export function resolveDuplicates(lines: OutlineLine[]): OutlineLine[] {
  const lineByTitle = new Map<string, OutlineLine>();
  return lines.map((line) => {
    if (line.skipReason !== null) {
      return line;
    }
    const original = lineByTitle.get(line.text.toLowerCase());
    const title =
      original && original.parentTitle !== line.parentTitle ? qualifyTitle(line) : line.text;
    if (lineByTitle.has(title.toLowerCase())) {
      return { ...line, skipReason: 'duplicate' };
    }
    lineByTitle.set(title.toLowerCase(), line);
    return { ...line, text: title };
  });
}

function qualifyTitle({ parentTitle, text }: OutlineLine): string {
  const suffix = `: ${text}`;
  return parentTitle && parentTitle.length + suffix.length <= TOPIC_TITLE_MAX_LENGTH
    ? parentTitle + suffix
    : text;
}
