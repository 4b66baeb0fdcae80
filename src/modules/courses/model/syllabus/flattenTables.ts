import {
  matchBullets,
  matchDecimalNumber,
  matchListNumber,
  matchUnitLabel,
} from '@/modules/courses/model/syllabus/markers';
import { hasLetter, hasLetterOrDigit } from '@/modules/courses/model/syllabus/textMetrics';
import type { SourceLine } from '@/modules/courses/model/syllabus/types';

type TableRow = string[];

const TABLE_MIN_ROW_COUNT = 2;
const TOPIC_HEADER = /^(?:\w+[ -])?(?:topic(?:s|\(s\))?|contents?)(?: covered| name)?$/i;
const TITLE_HEADER = /^(?:\w+ )?title$/i;
const DELIMITER_CELL = /^:?-+:?$/;
const CELL_LINE_BREAK = /<br ?\/?>/i;
const MONTH = /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const WORD_WITH_DAY = /^(?:\d{1,2}[ -][a-z]{3,9}|[a-z]{3,9}\.? \d{1,2})(?:,?[ -]\d{2,4})?$/i;

/** Replaces each row of a Markdown or tab-separated table with bullet items for its topic cell. */
export function flattenTables(lines: string[]): SourceLine[] {
  return groupTableLines(lines).flatMap((group) =>
    group.length >= TABLE_MIN_ROW_COUNT
      ? flattenTable(group.map(splitCells))
      : group.map((text) => ({ text, skipReason: null })),
  );
}

/** Consecutive table rows share a group; any other line is a group of one. */
function groupTableLines(lines: string[]): string[][] {
  const groups: string[][] = [];
  let isInTable = false;
  for (const line of lines) {
    // A spreadsheet row with one filled cell ends in the tabs of its empty cells.
    const isRow: boolean = isTableRow(line) || (isInTable && line.endsWith('\t'));
    if (isRow && isInTable) {
      groups.at(-1)?.push(line);
    } else {
      groups.push([line]);
    }
    isInTable = isRow;
  }
  return groups;
}

function isTableRow(line: string): boolean {
  const text = line.trim();
  if (!text.includes('\t')) {
    return text.startsWith('|');
  }
  const listMarker = matchBullets(text) ?? matchDecimalNumber(text) ?? matchListNumber(text);
  return listMarker === null || listMarker.text.includes('\t');
}

function splitCells(line: string): TableRow {
  const delimiter = line.trimStart().startsWith('|') ? '|' : '\t';
  return line.split(delimiter).map((cell) => cell.trim());
}

function flattenTable(rows: TableRow[]): SourceLine[] {
  const topicIndex = findTopicColumnIndex(rows[0] ?? []);
  return rows.flatMap((row, index): SourceLine[] => {
    const isHeader = (index === 0 && topicIndex >= 0) || isDelimiterRow(rows[index + 1] ?? []);
    const topicCell = (topicIndex >= 0 ? row[topicIndex] : row.find(isTopicCell)) ?? '';
    const topics = topicCell.split(CELL_LINE_BREAK).filter(hasLetterOrDigit);
    if (isHeader || topics.length === 0) {
      return [{ text: row.filter(hasLetterOrDigit).join(', '), skipReason: 'table_details' }];
    }
    return topics.map((topic) => ({ text: `• ${topic}`, skipReason: null }));
  });
}

function findTopicColumnIndex(header: TableRow): number {
  const index = header.findIndex((cell) => TOPIC_HEADER.test(cell));
  return index >= 0 ? index : header.findIndex((cell) => TITLE_HEADER.test(cell));
}

function isDelimiterRow(row: TableRow): boolean {
  return row.some((cell) => DELIMITER_CELL.test(cell)) && !row.some(hasLetterOrDigit);
}

function isTopicCell(cell: string): boolean {
  const isDate = WORD_WITH_DAY.test(cell) && MONTH.test(cell);
  return !isDate && hasLetter(matchUnitLabel(cell)?.text ?? cell);
}
