import { cleanTitle } from '@/modules/courses/model/syllabus/cleanTitle';
import { hasLetter } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

/** Turns each line's text into a non-empty title, and skips the titles without a letter. */
export function cleanLines(lines: OutlineLine[]): OutlineLine[] {
  return lines.map((line) => {
    const title = cleanTitle(line.text);
    if (hasLetter(title)) {
      // In "Total: 45 hours" the duration is the content, not a suffix.
      return line.skipReason === 'course_details' ? line : { ...line, text: title };
    }
    if (line.kind === 'unit') {
      return {
        ...line,
        text: `${line.marker} ${line.text}`.trim(),
        skipReason: line.skipReason ?? 'heading',
      };
    }
    return {
      ...line,
      text: title || line.text || line.marker,
      skipReason: line.skipReason ?? 'no_words',
    };
  });
}
