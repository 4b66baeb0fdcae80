import type { Collections } from '@/domain/collections';
import { formatCount } from '@/lib/numberFormat';

export function describeCourseDeletion(
  courseId: string,
  { topics, slots, notes }: Pick<Collections, 'topics' | 'slots' | 'notes'>,
): string {
  function formatAffectedCount(records: readonly { courseId: string }[], noun: string): string {
    return formatCount(records.filter((record) => record.courseId === courseId).length, noun);
  }

  const topicText = formatAffectedCount(topics, 'topic');
  const slotText = formatAffectedCount(slots, 'timetable slot');
  const noteText = formatAffectedCount(notes, 'note');
  return `This also deletes ${topicText}, ${slotText} and ${noteText}. Study sessions are kept as General.`;
}
