import type { Topic } from '@/domain/topic';
import { listTopicsToContinue } from '@/modules/dashboard/model/listTopicsToContinue';
import { buildCourse, buildTopic } from '@test/support/recordBuilders';

const COURSES = [
  buildCourse({ id: 'passed', examDate: '2026-03-09' }),
  buildCourse({ id: 'undated' }),
  buildCourse({ id: 'later', examDate: '2026-04-01' }),
  buildCourse({ id: 'today', examDate: '2026-03-10' }),
];

function buildStartedTopic(courseId: string, overrides: Partial<Topic> = {}) {
  return buildTopic({ courseId, status: 'in_progress', ...overrides });
}

function selectTopics(topics: Topic[], retainedIds: string[] = []) {
  return listTopicsToContinue({
    courses: COURSES,
    topics,
    retainedTopicIds: new Set(retainedIds),
    today: '2026-03-10',
  }).map(({ topic }) => topic);
}

test.each(['passed', 'undated'])('orders by nearest exam, with the %s course last', (courseId) => {
  const topics = [courseId, 'later', 'today'].map((id) => buildStartedTopic(id));
  expect(selectTopics(topics).map((topic) => topic.courseId)).toEqual(['today', 'later', courseId]);
});

test('returns the first three topics by order', () => {
  const topics = [4, 2, 1, 3].map((order) => buildStartedTopic('later', { order }));
  expect(selectTopics(topics).map((topic) => topic.order)).toEqual([1, 2, 3]);
});

test.each(['not_started', 'completed'] as const)('omits a %s topic', (status) => {
  expect(selectTopics([buildTopic({ courseId: 'later', status })])).toEqual([]);
});

test('includes a retained topic of another status', () => {
  const topic = buildTopic({ courseId: 'later', status: 'completed' });
  expect(selectTopics([topic], [topic.id])).toEqual([topic]);
});

test('omits a topic whose course is not in courses', () => {
  expect(selectTopics([buildStartedTopic('archived')])).toEqual([]);
});
