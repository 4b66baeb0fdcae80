import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore } from '@test/support/launchStore';
import {
  buildArchivedCourse,
  buildCourse,
  buildTopic,
  COURSE_ID,
} from '@test/support/recordBuilders';

freezeClock();

describe('saveCourse', () => {
  test('creates a normalized course with the current time', () => {
    const { actions, getState } = createTestStore();

    const result = actions.saveCourse('new', buildCourse({ code: ' net101 ' }));

    expect(result).toEqual({ status: 'saved' });
    expect(getState().courses).toEqual([
      buildCourse({ id: 'new', createdAt: NOW, updatedAt: NOW }),
    ]);
  });

  test('keeps createdAt and archivedAt in an update', () => {
    const { actions, getState } = createTestStore({ courses: [buildArchivedCourse()] });

    actions.saveCourse(COURSE_ID, buildCourse({ name: 'Networks' }));

    expect(getState().courses).toEqual([buildArchivedCourse({ name: 'Networks', updatedAt: NOW })]);
  });

  test('saves one course without an error when called twice', () => {
    const { actions, getState } = createTestStore();

    actions.saveCourse('new', buildCourse());

    expect(actions.saveCourse('new', buildCourse())).toEqual({ status: 'saved' });
    expect(getState().courses).toHaveLength(1);
  });
});

describe('archiveCourse', () => {
  test('sets archivedAt', () => {
    const { actions, getState } = createTestStore({ courses: [buildCourse()] });

    actions.archiveCourse(COURSE_ID);

    expect(getState().courses).toEqual([buildCourse({ archivedAt: NOW, updatedAt: NOW })]);
  });

  test('is reverted by Undo', () => {
    const { actions, getState, pressUndo } = createTestStore({ courses: [buildCourse()] });
    actions.archiveCourse(COURSE_ID);

    pressUndo();

    expect(getState().courses).toEqual([buildCourse({ updatedAt: NOW })]);
  });

  test('reports that Undo is impossible after the course is deleted', () => {
    const { actions, getState, pressUndo } = createTestStore({ courses: [buildCourse()] });
    actions.archiveCourse(COURSE_ID);
    actions.deleteCourse(COURSE_ID);

    pressUndo();

    expect(getState().toast?.message).toBe('Could not undo. This course was deleted');
  });
});

test('restoreCourse clears archivedAt', () => {
  const { actions, getState } = createTestStore({ courses: [buildArchivedCourse()] });

  actions.restoreCourse(COURSE_ID);

  expect(getState().courses).toEqual([buildCourse({ updatedAt: NOW })]);
});

describe('deleteCourse', () => {
  test('removes its topics, slots and notes, unlinks its sessions and keeps the rest', () => {
    const { actions, getData } = createTestStore(POPULATED_DATA);
    const { courses, topics, slots, notes, sessions } = POPULATED_DATA;

    actions.deleteCourse(COURSE_ID);

    expect(getData()).toEqual({
      ...POPULATED_DATA,
      courses: [courses[1]],
      topics: [topics[2]],
      slots: [slots[1]],
      notes: [notes[1]],
      sessions: [{ ...sessions[0], courseId: null }, sessions[1]],
    });
  });

  test('keeps the color of the other courses', () => {
    const { actions, getState } = createTestStore({
      courses: [buildCourse(), buildCourse({ code: 'SEO201', color: 'orange' })],
    });

    actions.deleteCourse(COURSE_ID);

    expect(getState().courses).toMatchObject([{ color: 'orange' }]);
  });

  test('does not rewrite unchanged collections', () => {
    const { actions, storage } = createTestStore({
      courses: [buildCourse()],
      topics: [buildTopic()],
    });

    actions.deleteCourse(COURSE_ID);

    expect(storage.writtenKeys).toEqual([
      'deletedCourseIds',
      'courses',
      'topics',
      'deletedCourseIds',
    ]);
  });
});

describe('after the cleanup of a deletion fails', () => {
  function deleteWithoutCleanup() {
    const store = createTestStore(POPULATED_DATA);
    store.storage.failNextWrite(2);
    store.actions.deleteCourse(COURSE_ID);
    return store;
  }

  test('the next deletion finishes the cleanup', () => {
    const { actions, storage, getState } = deleteWithoutCleanup();
    actions.saveCourse('web110', buildCourse({ code: 'WEB110' }));

    actions.deleteCourse('web110');

    expect(storage.readValue('topics')).toEqual(getState().topics);
    expect(storage.get('deletedCourseIds')).toBeUndefined();
  });

  test('a second failed cleanup keeps both deletions', () => {
    const { actions, storage, reloadData } = deleteWithoutCleanup();
    storage.failNextWrite(2);

    actions.deleteCourse('seo201');

    expect(reloadData()).toMatchObject({ courses: [], topics: [], slots: [], notes: [] });
  });

  test('saving the same courseId does not restore the deleted records', () => {
    const { actions, getData, reloadData } = deleteWithoutCleanup();

    actions.saveCourse(COURSE_ID, buildCourse());

    expect(reloadData()).toEqual(getData());
  });
});
