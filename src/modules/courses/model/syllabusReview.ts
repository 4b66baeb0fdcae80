import { validateTopicTitle, type Topic } from '@/domain/topic';
import { formatInteger } from '@/lib/numberFormat';
import { foldText } from '@/lib/textSearch';
import {
  parseSyllabus,
  SYLLABUS_MAX_LENGTH,
  SYLLABUS_MAX_TOPIC_COUNT,
} from '@/modules/courses/model/syllabus/parseSyllabus';
import type { SyllabusEntry } from '@/modules/courses/model/syllabus/types';

export type ReviewItem = SyllabusEntry & { id: string; isInCourse: boolean; isSelected: boolean };

type SyllabusReview =
  | { status: 'ready'; items: ReviewItem[] }
  | { status: 'rejected'; message: string };

const WHITESPACE = /\s+/g;

function getTitleKey(title: string): string {
  return foldText(title).replace(WHITESPACE, ' ');
}

function createReviewItems(
  entries: readonly SyllabusEntry[],
  courseTopics: readonly Topic[],
): ReviewItem[] {
  const existingKeys = new Set(courseTopics.map((topic) => getTitleKey(topic.title)));
  return entries.map((entry, index) => {
    const isInCourse = existingKeys.has(getTitleKey(entry.title));
    return {
      ...entry,
      id: String(index),
      isInCourse,
      isSelected: entry.skipReason === null && !isInCourse,
    };
  });
}

/** The items are in source order. Skipped lines and topics in `courseTopics` start unselected. */
export function createSyllabusReview(text: string, courseTopics: readonly Topic[]): SyllabusReview {
  const result = parseSyllabus(text);
  if (result.status === 'text_too_long') {
    const limit = formatInteger(SYLLABUS_MAX_LENGTH);
    return {
      status: 'rejected',
      message: `This is over ${limit} characters. Paste it in smaller parts.`,
    };
  }
  if (result.status === 'too_many_topics') {
    const message = `This is too long. Paste up to ${SYLLABUS_MAX_TOPIC_COUNT} topics at a time.`;
    return { status: 'rejected', message };
  }
  if (result.entries.every((entry) => entry.skipReason !== null)) {
    return { status: 'rejected', message: 'No topics found. Try one topic on each line.' };
  }
  return { status: 'ready', items: createReviewItems(result.entries, courseTopics) };
}

export function isFoundTopic(item: ReviewItem): boolean {
  return item.skipReason === null;
}

/** Returns the title error of a selected item. An unselected item is not saved, so it has none. */
export function getReviewItemError(item: ReviewItem): string | undefined {
  return item.isSelected ? validateTopicTitle(item.title) : undefined;
}
