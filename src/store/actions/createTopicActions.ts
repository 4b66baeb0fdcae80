import { validateCourseId } from '@/domain/course';
import { advanceTopicStatus, validateTopicTitle, type Topic } from '@/domain/topic';
import { getNextTopicOrder, releaseTopicOrder, reorderTopics } from '@/domain/topicOrder';
import { hasErrors, normalizeLine } from '@/domain/validation';
import { formatCount } from '@/lib/numberFormat';
import { findById, indexById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';
import { getCurrentTimestamp } from '@/lib/timestamp';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type TopicActions = {
  addTopic: (courseId: string, title: string) => ActionResult;
  /** Appends `titles` in one write, and offers Undo. */
  importTopics: (courseId: string, titles: readonly string[]) => ActionResult;
  renameTopic: (topicId: string, title: string) => ActionResult;
  cycleTopicStatus: (topicId: string) => ActionResult;
  /** Moves a topic to the position of another topic of the same course. */
  moveTopic: (topicId: string, targetTopicId: string) => ActionResult;
  deleteTopic: (topicId: string) => ActionResult;
};

export function createTopicActions(context: ActionContext): TopicActions {
  const { generateId, getState, commitValue, offerUndo } = context;

  function createTopics(courseId: string, titles: readonly string[]): Topic[] {
    const firstOrder = getNextTopicOrder(getState().topics, courseId);
    const now = getCurrentTimestamp();
    return titles.map((title, index) => ({
      id: generateId(),
      courseId,
      title: normalizeLine(title),
      status: 'not_started',
      order: firstOrder + index,
      completedAt: null,
      updatedAt: now,
    }));
  }

  function appendTopics(courseId: string, newTopics: readonly Topic[]): ActionResult {
    const { courses, topics } = getState();
    const errors = {
      courseId: validateCourseId(courseId, courses),
      title: newTopics.map((topic) => validateTopicTitle(topic.title)).find(Boolean),
    };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    return commitValue('topics', topics.concat(newTopics));
  }

  function addTopic(courseId: string, title: string): ActionResult {
    return appendTopics(courseId, createTopics(courseId, [title]));
  }

  function revertImport(importedTopics: readonly Topic[]): ActionResult {
    const importedById = indexById(importedTopics);
    const remainingTopics = getState().topics.filter((topic) => !importedById.has(topic.id));
    return commitValue('topics', remainingTopics);
  }

  function importTopics(courseId: string, titles: readonly string[]): ActionResult {
    const newTopics = createTopics(courseId, titles);
    const message = `${formatCount(titles.length, 'topic')} added`;
    return offerUndo(appendTopics(courseId, newTopics), message, () => revertImport(newTopics));
  }

  function updateTopic(topicId: string, update: (topic: Topic) => Topic): ActionResult {
    const { topics } = getState();
    const topic = findById(topics, topicId);
    if (!topic) {
      return { status: 'not_found' };
    }
    return commitValue('topics', upsertRecord(topics, update(topic)));
  }

  function renameTopic(topicId: string, title: string): ActionResult {
    const errors = { title: validateTopicTitle(title) };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    const updatedAt = getCurrentTimestamp();
    return updateTopic(topicId, (topic) => ({ ...topic, title: normalizeLine(title), updatedAt }));
  }

  function cycleTopicStatus(topicId: string): ActionResult {
    return updateTopic(topicId, (topic) => advanceTopicStatus(topic, getCurrentTimestamp()));
  }

  function moveTopic(topicId: string, targetTopicId: string): ActionResult {
    const { topics } = getState();
    const source = findById(topics, topicId);
    const target = findById(topics, targetTopicId);
    if (!source || !target || source.courseId !== target.courseId) {
      return { status: 'not_found' };
    }
    return commitValue('topics', reorderTopics(topics, source, target));
  }

  function restoreTopic(topic: Topic, index: number): ActionResult {
    const { courses, topics } = getState();
    const errors = { courseId: validateCourseId(topic.courseId, courses) };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    return commitValue('topics', insertRecord(releaseTopicOrder(topics, topic), topic, index));
  }

  function deleteTopic(topicId: string): ActionResult {
    const { topics } = getState();
    const topic = findById(topics, topicId);
    if (!topic) {
      return { status: 'not_found' };
    }
    const result = commitValue('topics', removeRecord(topics, topic));
    return offerUndo(result, 'Topic deleted', () => restoreTopic(topic, topics.indexOf(topic)));
  }

  return { addTopic, importTopics, renameTopic, cycleTopicStatus, moveTopic, deleteTopic };
}
