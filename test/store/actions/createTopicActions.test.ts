import { listCourseTopics } from '@/domain/topic';
import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore } from '@test/support/launchStore';
import { buildCourse, buildTopic, COURSE_ID } from '@test/support/recordBuilders';

freezeClock();

/** The ID of each topic is its title. */
function createTopicStore(titles: string[]) {
  const topics = titles.map((title, index) => buildTopic({ id: title, title, order: index + 1 }));
  const store = createTestStore({ courses: [buildCourse()], topics });

  function listTitles() {
    return listCourseTopics(store.getState().topics, COURSE_ID).map((topic) => topic.title);
  }

  return { ...store, topics, listTitles };
}

describe('addTopic', () => {
  test('creates a trimmed topic that is not started', () => {
    const { actions, getState } = createTopicStore([]);

    actions.addTopic(COURSE_ID, ' DNS ');

    expect(getState().topics).toEqual([
      buildTopic({ id: 'generated-1', title: 'DNS', order: 1, updatedAt: NOW }),
    ]);
  });

  test('takes the maximum order plus 1 after a deletion', () => {
    const { actions, getState } = createTopicStore(['A', 'B', 'C']);
    actions.deleteTopic('A');

    actions.addTopic(COURSE_ID, 'D');

    expect(getState().topics.at(-1)?.order).toBe(4);
  });
});

describe('importTopics', () => {
  test('appends the titles in order', () => {
    const { actions, listTitles } = createTopicStore(['A']);

    actions.importTopics(COURSE_ID, ['C', 'B']);

    expect(listTitles()).toEqual(['A', 'C', 'B']);
  });

  test.each([
    [['A'], '1 topic added'],
    [['A', 'B'], '2 topics added'],
  ])('reports %j as "%s"', (titles, message) => {
    const { actions, getState } = createTopicStore([]);

    actions.importTopics(COURSE_ID, titles);

    expect(getState().toast).toMatchObject({ kind: 'success', message });
  });

  test('Undo removes only the imported topics', () => {
    const { actions, listTitles, pressUndo } = createTopicStore(['A']);
    actions.importTopics(COURSE_ID, ['A', 'B']);
    actions.addTopic(COURSE_ID, 'C');

    pressUndo();

    expect(listTitles()).toEqual(['A', 'C']);
  });
});

test('renameTopic changes only title and updatedAt', () => {
  const { actions, getState, topics } = createTopicStore(['A', 'B']);

  actions.renameTopic('A', ' DNS ');

  expect(getState().topics).toEqual([{ ...topics[0], title: 'DNS', updatedAt: NOW }, topics[1]]);
});

test('cycleTopicStatus twice completes the topic and changes no other', () => {
  const { actions, getState, topics } = createTopicStore(['A', 'B']);

  actions.cycleTopicStatus('A');
  actions.cycleTopicStatus('A');

  expect(getState().topics).toEqual([
    { ...topics[0], status: 'completed', completedAt: NOW, updatedAt: NOW },
    topics[1],
  ]);
});

test.each([
  ['A', 'B', ['B', 'A', 'C']],
  ['C', 'A', ['C', 'A', 'B']],
])('moveTopic moves %s to the position of %s', (topicId, targetTopicId, expected) => {
  const { actions, listTitles } = createTopicStore(['A', 'B', 'C']);

  actions.moveTopic(topicId, targetTopicId);

  expect(listTitles()).toEqual(expected);
});

test('Undo of deleteTopic restores the position when a new topic has its order', () => {
  const { actions, getState, pressUndo } = createTopicStore(['A', 'B']);
  actions.deleteTopic('B');
  actions.addTopic(COURSE_ID, 'C');

  pressUndo();

  expect(getState().topics).toMatchObject([
    { title: 'A', order: 1 },
    { title: 'B', order: 2 },
    { title: 'C', order: 3 },
  ]);
});
