import { findTopicColumnIndex } from '@/modules/courses/model/syllabus/findTopicColumnIndex';
import {
  matchBullets,
  matchDecimalNumber,
  matchListNumber,
  matchUnitLabel,
} from '@/modules/courses/model/syllabus/markers';
import { CELL_LINE_BREAK } from '@/modules/courses/model/syllabus/normalizeLines';
import { hasLetter, hasLetterOrDigit } from '@/modules/courses/model/syllabus/textMetrics';
import type { SourceLine } from '@/modules/courses/model/syllabus/types';

type TableRow = string[];

const TABLE_MIN_ROW_COUNT = 2;
const DELIMITER_CELL = /^:?-+:?$/;
const HTML_LINE_BREAK = /<br ?\/?>/gi;
const MONTH = /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/i;
const WORD_WITH_DAY = /^(?:\d{1,2}[ -][a-z]{3,9}|[a-z]{3,9}\.? \d{1,2})(?:,?[ -]\d{2,4})?$/i;

/** Replaces each row of a Markdown or tab-separated table with bullet items for its topic cell. */
export function flattenTables(lines: string[]): SourceLine[] {
  return groupTableLines(lines).flatMap((group) =>
    group.filter(isTableRow).length >= TABLE_MIN_ROW_COUNT
      ? flattenTable(group.map(splitCells))
      : group
          .flatMap((line) => line.split(CELL_LINE_BREAK))
          .map((text) => ({ text, skipReason: null })),
  );
}

/** Table rows, with any blank lines among them, share a group; any other line is a group of one. */
function groupTableLines(lines: string[]): string[][] {
  const groups: string[][] = [];
  let table: string[] = [];
  for (const line of lines) {
    if (table.length > 0 && (isTableRow(line) || isSparseRow(line))) {
      table.push(line);
    } else {
      const group = [line];
      groups.push(group);
      table = isTableRow(line) ? group : [];
    }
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

/** An empty row, or a spreadsheet row whose only filled cell is beside empty ones. */
function isSparseRow(line: string): boolean {
  return line.trim() === '' || line.startsWith('\t') || line.endsWith('\t');
}

function splitCells(line: string): TableRow {
  const delimiter = line.trimStart().startsWith('|') ? '|' : '\t';
  return line.split(delimiter).map((cell) => cell.trim());
}

function flattenTable(rows: TableRow[]): SourceLine[] {
  const headerIndex = rows.findIndex((row) => findTopicColumnIndex(row) >= 0);
  let topicIndex = -1;
  return rows.flatMap((row, index) => {
    const headerTopicIndex = findTopicColumnIndex(row);
    if (index < headerIndex || headerTopicIndex >= 0 || isDelimiterRow(rows[index + 1] ?? [])) {
      topicIndex = headerTopicIndex;
      return skipRow(row);
    }
    const topicCell = (topicIndex >= 0 ? row[topicIndex] : row.find(isTopicCell)) ?? '';
    const topics = topicCell
      .replace(HTML_LINE_BREAK, CELL_LINE_BREAK)
      .split(CELL_LINE_BREAK)
      .filter(hasLetterOrDigit);
    return topics.length > 0
      ? topics.map((topic) => ({ text: `• ${topic}`, skipReason: null }))
      : skipRow(row);
  });
}

function skipRow(row: TableRow): SourceLine {
  return { text: row.filter(hasLetterOrDigit).join(', '), skipReason: 'table_details' };
}

function isDelimiterRow(row: TableRow): boolean {
  return row.some((cell) => DELIMITER_CELL.test(cell)) && !row.some(hasLetterOrDigit);
}

function isTopicCell(cell: string): boolean {
  const isDate = WORD_WITH_DAY.test(cell) && MONTH.test(cell);
  return !isDate && hasLetter(matchUnitLabel(cell)?.text ?? cell);
}
