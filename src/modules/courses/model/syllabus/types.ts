export type SkipReason =
  | 'heading'
  | 'course_details'
  | 'reference_section'
  | 'objective_section'
  | 'table_details'
  | 'link'
  | 'no_words'
  | 'duplicate';

/**
 * A topic when skipReason is null; otherwise a skipped line, with a title that is usable if the
 * student ticks it back in.
 */
export type SyllabusEntry = { title: string; skipReason: SkipReason | null };

/** entries are in source order and may hold zero topics. */
export type SyllabusParseResult =
  | { status: 'parsed'; entries: SyllabusEntry[] }
  | { status: 'text_too_long' }
  | { status: 'too_many_topics' };

/** A line whose text still includes its indentation and markers. */
export type SourceLine = { text: string; skipReason: SkipReason | null };

/**
 * heading starts with `#`, unit with a label such as "Week 2", and item with a bullet or list
 * number. plain has no marker. paragraph is a run of topics with separators between them.
 */
type LineKind = 'heading' | 'unit' | 'item' | 'plain' | 'paragraph';

export type OutlineLine = {
  kind: LineKind;
  /** Nesting level implied by the marker; see OUTLINE_LEVELS. */
  level: number;
  indentWidth: number;
  /** The prefix that was removed from text, such as "1." or "UNIT II". */
  marker: string;
  text: string;
  isAfterBlankLine: boolean;
  parentTitle: string | null;
  skipReason: SkipReason | null;
};
