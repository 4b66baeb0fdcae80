const THOUSANDS_BOUNDARY = /\B(?=(?:\d{3})+$)/g;

/** Example: "10,000". */
export function formatInteger(value: number): string {
  return String(value).replace(THOUSANDS_BOUNDARY, ',');
}

/** Examples: "1 topic", "3 topics". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
