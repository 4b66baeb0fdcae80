/** Starts at 1000, because dayjs parses years 0 to 99 as 1900 to 1999. */
const YEAR = /[1-9]\d{3}/;
const DAY_1_TO_28 = /(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])/;
const DAY_29_OR_30 = /(?:0[13-9]|1[0-2])-(?:29|30)/;
const DAY_31 = /(?:0[13578]|1[02])-31/;
/** From 04 to 96. */
const MULTIPLE_OF_FOUR = /(?:0[48]|[2468][048]|[13579][26])/;

const MONTH_AND_DAY = `(?:${DAY_1_TO_28.source}|${DAY_29_OR_30.source}|${DAY_31.source})`;
const LEAP_YEAR = `(?!0)(?:\\d{2}${MULTIPLE_OF_FOUR.source}|${MULTIPLE_OF_FOUR.source}00)`;

/**
 * Matches each YYYY-MM-DD date that exists. Launch validates every stored date and timestamp, so
 * the check is one match and creates no Date or Dayjs object.
 */
export const DATE_PATTERN_SOURCE = `(?:${YEAR.source}-${MONTH_AND_DAY}|${LEAP_YEAR}-02-29)`;
