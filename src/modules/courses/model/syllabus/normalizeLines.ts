import { convertCsvToTabs } from '@/modules/courses/model/syllabus/convertCsvToTabs';

export const CELL_LINE_BREAK = '\v';

const LINE_BREAK = /\r\n|[\v\f\r\u0085\u2028\u2029]/g;
// U+200C and U+200D are kept: they are part of the spelling in Sinhala, Persian and other scripts.
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\uFEFF]/g;
const SPACE_CHARACTER = /[^\S\t\n]/g;
// A spreadsheet quotes a copied cell that contains a line break, a tab or a quote.
const QUOTED_CELL = /(?<=^|\t)"[^"]+(?:""[^"]*){0,20}"(?=\t|$)/gm;
const TREE_BRANCH_CHARACTER = /[│├└─]/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
const MARKDOWN_ITALIC = /(?<!\S)([*_])(?!\s)([^*_]+)(?<!\s)\1(?!\S)/g;
const MARKDOWN_LINK = /!?\[([^[\]]+)\]\([^()]*\)/g;

/**
 * Splits text into lines without invisible characters or inline Markdown. Tabs are kept, and a
 * quoted spreadsheet cell stays on one line, with CELL_LINE_BREAK for each of its line breaks.
 */
export function normalizeLines(text: string): string[] {
  const visibleText = text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_CHARACTER, ' ');
  return convertCsvToTabs(visibleText)
    .replace(QUOTED_CELL, unquoteCell)
    .split('\n')
    .map(stripFormatting);
}

function unquoteCell(cell: string): string {
  return cell
    .slice(1, -1)
    .replaceAll('""', '"')
    .replaceAll('\t', ' ')
    .replaceAll('\n', CELL_LINE_BREAK);
}

function stripFormatting(line: string): string {
  return line
    .replace(TREE_BRANCH_CHARACTER, ' ')
    .replaceAll('`', '')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(MARKDOWN_ITALIC, '$2')
    .replace(MARKDOWN_LINK, '$1');
}
