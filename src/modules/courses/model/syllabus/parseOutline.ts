import {
  matchBullets,
  matchDecimalNumber,
  matchHeading,
  matchListNumber,
  matchUnitLabel,
} from '@/modules/courses/model/syllabus/markers';
import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import { hasLetterOrDigit } from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine, SourceLine } from '@/modules/courses/model/syllabus/types';

type LineContent = Pick<OutlineLine, 'kind' | 'level' | 'text'>;

const WHITESPACE = /\s+/g;
const FINAL_COLON = /:-?$/;
const TAB_AS_SPACES = '    ';
const LETTER_H_MARKER = /\bh[.)]/i;
const LETTER_I_MARKER = /\bi[.)]/i;

/** Separates each line's markers from its text. Blank and decorative lines are dropped. */
export function parseOutline(sourceLines: SourceLine[]): OutlineLine[] {
  // A single match is a quantity, as in "2.4 GHz interference".
  const hasDecimalNumbering = sourceLines.filter(startsWithDecimalNumber).length > 1;
  const lines = sourceLines.flatMap(({ text, skipReason }, index) => {
    if (!hasLetterOrDigit(text)) {
      return [];
    }
    const collapsedText = text.replace(WHITESPACE, ' ').trim();
    const content = parseContent(collapsedText, hasDecimalNumbering);
    return {
      ...content,
      indentWidth: measureIndentWidth(text),
      marker: collapsedText.slice(0, collapsedText.length - content.text.length).trim(),
      isAfterBlankLine: !hasLetterOrDigit(sourceLines[index - 1]?.text ?? ''),
      parentTitle: null,
      skipReason,
    };
  });
  return lines.map((line, index) =>
    isLetterI(line, lines[index - 1]) ? { ...line, level: OUTLINE_LEVELS.letter } : line,
  );
}

function startsWithDecimalNumber(line: SourceLine): boolean {
  const text = line.text.trim();
  const outerMarker = matchHeading(text) ?? matchBullets(text);
  return matchDecimalNumber(outerMarker?.text ?? text) !== null;
}

function parseContent(text: string, hasDecimalNumbering: boolean): LineContent {
  const heading = matchHeading(text);
  const content = parseListContent(heading?.text ?? text, hasDecimalNumbering);
  if (!heading) {
    return content;
  }
  return { ...content, kind: content.kind === 'unit' ? 'unit' : 'heading', level: heading.level };
}

function parseListContent(text: string, hasDecimalNumbering: boolean): LineContent {
  const bullets = matchBullets(text);
  const remainder = bullets?.text ?? text;
  const decimalNumber = hasDecimalNumbering ? matchDecimalNumber(remainder) : null;
  const listMarker = decimalNumber ?? matchListNumber(remainder) ?? bullets;
  const unitLabel = matchUnitLabel(listMarker?.text ?? text);
  if (unitLabel) {
    return { kind: 'unit', ...unitLabel };
  }
  if (listMarker) {
    return { kind: 'item', ...listMarker };
  }
  const level = FINAL_COLON.test(text) ? OUTLINE_LEVELS.label : OUTLINE_LEVELS.plain;
  return { kind: 'plain', level, text };
}

function measureIndentWidth(text: string): number {
  const indent = text.slice(0, text.length - text.trimStart().length);
  return indent.replaceAll('\t', TAB_AS_SPACES).length;
}

/** "i." is a Roman numeral unless it follows "h.". */
function isLetterI(line: OutlineLine, previous: OutlineLine | undefined): boolean {
  return LETTER_I_MARKER.test(line.marker) && LETTER_H_MARKER.test(previous?.marker ?? '');
}
