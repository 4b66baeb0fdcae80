import { TOPIC_TITLE_MAX_LENGTH } from '@/domain/topic';
import {
  COMMA,
  countSeparators,
  DASH,
  HYPHEN,
  isHyphenSeparated,
  SEMICOLON,
  SENTENCE_END,
  splitAtSeparator,
} from '@/modules/courses/model/syllabus/separators';
import {
  FULL_LINE_MIN_LENGTH,
  hasLetterOrDigit,
} from '@/modules/courses/model/syllabus/textMetrics';
import type { OutlineLine } from '@/modules/courses/model/syllabus/types';

const LEADING_CONJUNCTION = /^(?:[Aa]nd|or) /;
const FINAL_ETC = /(?:^| )etc\.?$/i;
/** Above this ratio the commas separate the topics and the dashes are inside them. */
const MAX_COMMAS_PER_DASH = 2;

/** Replaces each line that lists several topics with one line per topic. */
export function splitTopicLists(lines: OutlineLine[]): OutlineLine[] {
  return lines.flatMap((line) => {
    const topics = line.skipReason === null && isTopicList(line) ? splitTopics(line.text) : [];
    return topics.length > 0 ? topics.map((text) => ({ ...line, text })) : line;
  });
}

function isTopicList({ kind, text }: OutlineLine): boolean {
  return (
    kind === 'paragraph' ||
    (kind === 'unit' && text.length >= FULL_LINE_MIN_LENGTH) ||
    text.length > TOPIC_TITLE_MAX_LENGTH
  );
}

function splitTopics(text: string): string[] {
  const separator = isDashSeparated(text) ? DASH : COMMA;
  // Between semicolons, "Lists: ordered, nested" is one topic.
  const hasSemicolons = countSeparators(text, [SEMICOLON]) > 1;
  return (isHyphenSeparated(text) ? splitAtSeparator(text, HYPHEN) : [text])
    .flatMap((part) => splitAtSeparator(part, SENTENCE_END))
    .flatMap((part) => splitAtSeparator(part, SEMICOLON))
    .flatMap((part) =>
      hasSemicolons && part.includes(':') ? part : splitAtSeparator(part, separator),
    )
    .flatMap(splitOverlongTopic)
    .map((part) => part.trim().replace(LEADING_CONJUNCTION, '').replace(FINAL_ETC, ''))
    .filter(hasLetterOrDigit);
}

function splitOverlongTopic(text: string): string[] {
  return text.length > TOPIC_TITLE_MAX_LENGTH ? splitAtSeparator(text, COMMA) : [text];
}

/** Semicolons count as dashes: both leave commas inside the topics. */
function isDashSeparated(text: string): boolean {
  const dashCount = countSeparators(text, [DASH, SEMICOLON]);
  return dashCount > 1 && countSeparators(text, [COMMA]) <= dashCount * MAX_COMMAS_PER_DASH;
}
