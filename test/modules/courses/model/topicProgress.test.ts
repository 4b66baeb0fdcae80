import {
  countTopics,
  formatTopicProgress,
  getCompletionPercent,
} from '@/modules/courses/model/topicProgress';
import { buildTopic } from '@test/support/recordBuilders';

const TOPICS = [
  buildTopic({ status: 'completed' }),
  buildTopic({ status: 'in_progress' }),
  buildTopic({ status: 'completed' }),
];

test('counts topics by status', () => {
  expect(countTopics(TOPICS)).toEqual({ total: 3, not_started: 0, in_progress: 1, completed: 2 });
});

test('rounds the completion percent down', () => {
  expect(getCompletionPercent(countTopics(TOPICS))).toBe(66);
});

test('formats the completed and total counts', () => {
  expect(formatTopicProgress(countTopics(TOPICS))).toBe('2/3 completed');
});

test('formats a total of 0 as "No topics"', () => {
  expect(formatTopicProgress(countTopics())).toBe('No topics');
});
