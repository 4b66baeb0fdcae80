import { advanceTopicStatus, isTopic, listCourseTopics, validateTopicTitle } from '@/domain/topic';
import { buildTopic, COURSE_ID } from '@test/support/recordBuilders';

const NOW = '2026-03-10T10:00:00.000Z';

test('validateTopicTitle rejects a blank title', () => {
  expect(validateTopicTitle(' \n')).toBe('Enter a topic title');
});

test('validateTopicTitle limits the title to 150 characters after trimming', () => {
  expect(validateTopicTitle(` ${'a'.repeat(150)} `)).toBeUndefined();
  expect(validateTopicTitle('a'.repeat(151))).toBe('Use 150 characters or fewer (now 151)');
});

test.each([
  ['not_started', 'in_progress', null],
  ['in_progress', 'completed', NOW],
  ['completed', 'not_started', null],
] as const)('advances %s to %s with completedAt %s', (previousStatus, status, completedAt) => {
  const topic = buildTopic({ status: previousStatus });

  expect(advanceTopicStatus(topic, NOW)).toEqual({ ...topic, status, completedAt, updatedAt: NOW });
});

test('listCourseTopics returns the topics of one course by order', () => {
  const first = buildTopic({ order: 2 });
  const second = buildTopic({ order: 10 });

  expect(listCourseTopics([second, buildTopic({ courseId: 'other' }), first], COURSE_ID)).toEqual([
    first,
    second,
  ]);
});

describe('isTopic', () => {
  test.each(['not_started', 'in_progress', 'completed'] as const)('accepts status %s', (status) => {
    expect(isTopic(buildTopic({ status }))).toBe(true);
  });

  test.each([
    { id: '' },
    { courseId: null },
    { title: '' },
    { status: 'done' },
    { order: '1' },
    { completedAt: '' },
    { updatedAt: null },
  ])('rejects %p', (fields) => {
    expect(isTopic({ ...buildTopic(), ...fields })).toBe(false);
  });
});
