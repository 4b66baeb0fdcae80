import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import { isSeparatedList } from '@/modules/courses/model/syllabus/separators';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const UPPER_CASE_TITLE_WITH_HOURS = /^([A-Z][A-Z ,&/-]{5,80}) \d{1,2}(?:\+\d)? (?=[A-Z])/;

/** Splits "NETWORK LAYER 9 Routing – Subnets – IPv6" into its title and its paragraph. */
export function splitRunInHeadings(lines: OutlineLine[]): OutlineLine[] {
  return lines.flatMap((line): OutlineLine[] => {
    const title = UPPER_CASE_TITLE_WITH_HOURS.exec(line.text)?.[1];
    const text = line.text.replace(UPPER_CASE_TITLE_WITH_HOURS, '');
    if (!title || line.skipReason !== null || !isSeparatedList(text)) {
      return [line];
    }
    return [
      { ...line, text: title },
      { ...line, kind: 'paragraph', level: OUTLINE_LEVELS.paragraph, marker: '', text },
    ];
  });
}
