const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// U+200C and U+200D are kept: they are part of the spelling in Sinhala, Persian and other scripts.
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\uFEFF]/g;
const NON_TAB_WHITESPACE = /[^\S\t]/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
const MARKDOWN_ITALIC = /(?<!\S)([*_])(?!\s)([^*_]+)(?<!\s)\1(?!\S)/g;
const MARKDOWN_LINK = /!?\[([^[\]]+)\]\([^()]*\)/g;

/** Splits text into lines without invisible characters or inline Markdown. Tabs are kept. */
export function normalizeLines(text: string): string[] {
  return text.replace(INVISIBLE_CHARACTER, '').split(LINE_BREAK).map(normalizeLine);
}

function normalizeLine(line: string): string {
  return line
    .replace(NON_TAB_WHITESPACE, ' ')
    .replaceAll('`', '')
    .replace(MARKDOWN_BOLD, '$1')
    .replace(MARKDOWN_ITALIC, '$2')
    .replace(MARKDOWN_LINK, '$1');
}
