import type { Topic } from '@/domain/topic';
import { getNextTopicOrder, releaseTopicOrder, reorderTopics } from '@/domain/topicOrder';
import { buildTopic, COURSE_ID } from '@test/support/recordBuilders';

const first = buildTopic({ order: 1 });
const second = buildTopic({ order: 2 });
const third = buildTopic({ order: 5 });
const topics = [first, second, third];
const otherCourseTopic = buildTopic({ courseId: 'other', order: 2 });

function listOrders(records: readonly Topic[]) {
  return records.map((topic) => topic.order);
}

describe('getNextTopicOrder', () => {
  test('returns the maximum order plus 1', () => {
    expect(getNextTopicOrder([third, first], COURSE_ID)).toBe(6);
  });

  test('returns 1 for a course without topics', () => {
    expect(getNextTopicOrder([otherCourseTopic], COURSE_ID)).toBe(1);
  });
});

describe('reorderTopics', () => {
  test.each([
    ['down by one', first, second, [2, 1, 5]],
    ['up across an unused order', third, second, [1, 3, 2]],
    ['to the end', first, third, [5, 1, 4]],
    ['to the start', third, first, [2, 3, 1]],
    ['to its own position', second, second, [1, 2, 5]],
  ])('moves a topic %s', (_name, source, target, expected) => {
    expect(listOrders(reorderTopics(topics, source, target))).toEqual(expected);
  });

  test('does not change other courses', () => {
    expect(reorderTopics([...topics, otherCourseTopic], first, third)).toContain(otherCourseTopic);
  });
});

describe('releaseTopicOrder', () => {
  test('changes nothing when the order is unused', () => {
    expect(releaseTopicOrder(topics, buildTopic({ order: 3 }))).toBe(topics);
  });

  test('shifts the topic with the order and the later ones', () => {
    expect(listOrders(releaseTopicOrder(topics, buildTopic({ order: 2 })))).toEqual([1, 3, 6]);
  });

  test('does not change other courses', () => {
    expect(releaseTopicOrder([...topics, otherCourseTopic], first)).toContain(otherCourseTopic);
  });
});
