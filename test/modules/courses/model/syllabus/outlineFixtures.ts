import { parseOutline } from '@/modules/courses/model/syllabus/parseOutline';
import type { OutlineLine, SkipReason, SourceLine } from '@/modules/courses/model/syllabus/types';

export function createOutline(...texts: string[]): OutlineLine[] {
  return parseOutline(texts.map((text) => ({ text, skipReason: null })));
}

export function getTexts(lines: SourceLine[]): string[] {
  return lines.map((line) => line.text);
}

export function getSkipReasons(lines: SourceLine[]): (SkipReason | null)[] {
  return lines.map((line) => line.skipReason);
}
