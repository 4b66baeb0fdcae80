import type { Topic, TopicStatus } from '@/domain/topic';
import { calculatePercent } from '@/lib/calculatePercent';

export type TopicCounts = Record<TopicStatus | 'total', number>;

export const TOPIC_STATUS_LABELS: Record<TopicStatus, string> = {
  not_started: 'Not Started',
  in_progress: 'In Progress',
  completed: 'Completed',
};

export function countTopics(topics: readonly Topic[] = []): TopicCounts {
  const counts = { total: topics.length, not_started: 0, in_progress: 0, completed: 0 };
  for (const topic of topics) {
    counts[topic.status] += 1;
  }
  return counts;
}

export function getCompletionPercent(counts: TopicCounts): number {
  return calculatePercent(counts.completed, counts.total);
}

export function formatTopicProgress(counts: TopicCounts): string {
  return counts.total === 0 ? 'No topics' : `${counts.completed}/${counts.total} completed`;
}
