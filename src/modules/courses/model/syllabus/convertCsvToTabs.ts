import { findTopicColumnIndex } from '@/modules/courses/model/syllabus/findTopicColumnIndex';

// A delimiter has no space after it, so "Title, headings, links" is not a header.
const DELIMITER = /[,;](?! )/;
const QUOTED_TEXT_OR_DELIMITER = /"[^"]*"|[,;](?! )/g;

/** Replaces CSV delimiters with tabs, from the first header that names a topic column onwards. */
export function convertCsvToTabs(text: string): string {
  const header = text.split('\n').find(isCsvHeader);
  if (header === undefined) {
    return text;
  }
  const delimiter = DELIMITER.exec(header)?.[0];
  const startIndex = text.indexOf(header);
  return text.replace(QUOTED_TEXT_OR_DELIMITER, (match, index: number) =>
    index >= startIndex && match === delimiter ? '\t' : match,
  );
}

function isCsvHeader(line: string): boolean {
  const cells = line.replaceAll('"', '').split(DELIMITER);
  return cells.length > 1 && findTopicColumnIndex(cells) >= 0;
}
