import { normalizeLine, validateText } from '@/domain/validation';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isNonEmptyString, isObject, isOneOf } from '@/lib/typeGuards';

export const TOPIC_TITLE_MAX_LENGTH = 150;

export const TOPIC_STATUSES = ['not_started', 'in_progress', 'completed'] as const;
export type TopicStatus = (typeof TOPIC_STATUSES)[number];

export type Topic = {
  id: string;
  courseId: string;
  title: string;
  status: TopicStatus;
  order: number;
  completedAt: Timestamp | null;
  updatedAt: Timestamp;
};

const TITLE_RULE = { maxLength: TOPIC_TITLE_MAX_LENGTH, requiredMessage: 'Enter a topic title' };

const NEXT_STATUS: Record<TopicStatus, TopicStatus> = {
  not_started: 'in_progress',
  in_progress: 'completed',
  completed: 'not_started',
};

export function validateTopicTitle(title: string): string | undefined {
  return validateText(normalizeLine(title), TITLE_RULE);
}

export function advanceTopicStatus(topic: Topic, now: Timestamp): Topic {
  const status = NEXT_STATUS[topic.status];
  return { ...topic, status, completedAt: status === 'completed' ? now : null, updatedAt: now };
}

/** Returns the topics of one course, sorted by `order`. */
export function listCourseTopics(topics: readonly Topic[], courseId: string): Topic[] {
  return topics
    .filter((topic) => topic.courseId === courseId)
    .sort((first, second) => first.order - second.order);
}

export function isTopic(value: unknown): value is Topic {
  return (
    isObject(value) &&
    isNonEmptyString(value.id) &&
    isNonEmptyString(value.courseId) &&
    isNonEmptyString(value.title) &&
    isOneOf(value.status, TOPIC_STATUSES) &&
    Number.isFinite(value.order) &&
    (value.completedAt === null || isTimestamp(value.completedAt)) &&
    isTimestamp(value.updatedAt)
  );
}
