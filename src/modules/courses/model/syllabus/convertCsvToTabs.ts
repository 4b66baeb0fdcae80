import { findTopicColumnIndex } from '@/modules/courses/model/syllabus/findTopicColumnIndex';

// A delimiter has no space after it, so "Title, headings, links" is not a header.
const DELIMITER = /[,;](?! )/;
const QUOTED_TEXT_OR_DELIMITER = /"[^"]*"|[,;](?! )/g;

/** Replaces CSV delimiters with tabs if text has a CSV header with a topic or description column. */
export function convertCsvToTabs(text: string): string {
  const header = text.split('\n').find(isCsvHeader);
  if (header === undefined) {
    return text;
  }
  const delimiter = DELIMITER.exec(header)?.[0];
  return text.replace(QUOTED_TEXT_OR_DELIMITER, (match) => (match === delimiter ? '\t' : match));
}

function isCsvHeader(line: string): boolean {
  const cells = line.replaceAll('"', '').split(DELIMITER);
  const hasDescription = cells.some((cell) => cell.toLowerCase() === 'description');
  return cells.length > 1 && (hasDescription || findTopicColumnIndex(cells) >= 0);
}
