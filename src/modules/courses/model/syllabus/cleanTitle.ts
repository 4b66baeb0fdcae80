const PUNCTUATION_SUFFIX = /[ ,;:.।。–—-]$/;
const DURATION = /\d[\d.+]{0,5} ?(?:hour|hr|period|lecture|session|mark|min|minute)s?\.?/.source;
const BRACKETED_DURATION_SUFFIX = new RegExp(`[([] ?${DURATION} ?[)\\]]$`, 'i');
// A duration after a preposition belongs to the title, as in "Launching a site in 24 hours".
const BARE_DURATION_SUFFIX = new RegExp(`(?<![\\w.+]|\\b(?:in|for|of) )${DURATION}$`, 'i');
const WEIGHT_SUFFIX = /[([]\d{1,3} ?%[)\]]$/;
const EMOJI_SUFFIX = /\p{Extended_Pictographic}\uFE0F?$/u;
const SUFFIXES = [
  PUNCTUATION_SUFFIX,
  WEIGHT_SUFFIX,
  EMOJI_SUFFIX,
  BRACKETED_DURATION_SUFFIX,
  BARE_DURATION_SUFFIX,
];

/** Searching only this many final characters keeps repeated stripping linear. */
const SUFFIX_SEARCH_LENGTH = 32;

/** Strips final punctuation, emoji, durations and weights, such as " - 6 Hrs." and " (20%)". */
export function cleanTitle(text: string): string {
  let endIndex = text.length;
  let suffixLength = measureSuffixLength(text, endIndex);
  while (suffixLength > 0) {
    endIndex -= suffixLength;
    suffixLength = measureSuffixLength(text, endIndex);
  }
  return text.slice(0, endIndex);
}

function measureSuffixLength(text: string, endIndex: number): number {
  const tail = text.slice(Math.max(0, endIndex - SUFFIX_SEARCH_LENGTH), endIndex);
  const suffix = SUFFIXES.find((pattern) => pattern.test(tail));
  return suffix?.exec(tail)?.[0].length ?? 0;
}
