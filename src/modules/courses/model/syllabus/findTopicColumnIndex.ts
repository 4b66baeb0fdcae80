const HEADER_QUALIFIER = /^(?:course|unit|module|chapter|lecture|lesson) | (?:covered|name)$/gi;
const TOPIC_HEADER = /^(?:topic|content)(?:s|\(s\))?$/i;
const TITLE_HEADER = /^title$/i;
const DIGIT = /\d/;

/** Returns the index of the cell that names the topic column, or -1 if row is not a header. */
export function findTopicColumnIndex(row: string[]): number {
  // In a numbered row, such as "Week 3, Content", the cell is a topic.
  if (DIGIT.test(row.find((cell) => cell !== '') ?? '')) {
    return -1;
  }
  const columnNames = row.map((cell) => cell.replace(HEADER_QUALIFIER, ''));
  const index = columnNames.findIndex((name) => TOPIC_HEADER.test(name));
  return index >= 0 ? index : columnNames.findIndex((name) => TITLE_HEADER.test(name));
}
