import { findMissingCourseIds, removeCourses } from '@/domain/collections';
import {
  buildCourse,
  buildNote,
  buildSession,
  buildSlot,
  buildTopic,
  COURSE_ID,
} from '@test/support/recordBuilders';

const collections = {
  courses: [buildCourse(), buildCourse({ code: 'SEO201' }), buildCourse({ code: 'WEB110' })],
  topics: [buildTopic(), buildTopic({ courseId: 'seo201' })],
  slots: [buildSlot(), buildSlot({ courseId: 'seo201' })],
  notes: [buildNote(), buildNote({ courseId: 'seo201' })],
  sessions: [buildSession({ courseId: COURSE_ID }), buildSession({ courseId: 'seo201' })],
};

describe('removeCourses', () => {
  test.each(['courses', 'topics', 'slots', 'notes'] as const)(
    'removes only the records of the course from %s',
    (key) => {
      expect(removeCourses(collections, new Set([COURSE_ID]))[key]).toEqual(
        collections[key].slice(1),
      );
    },
  );

  test('unlinks only the sessions of the course', () => {
    const [linkedSession, otherSession] = collections.sessions;

    expect(removeCourses(collections, new Set([COURSE_ID])).sessions).toEqual([
      { ...linkedSession, courseId: null },
      otherSession,
    ]);
  });

  test.each(['topics', 'slots', 'notes', 'sessions'] as const)(
    'keeps the identity of unchanged %s',
    (key) => {
      expect(removeCourses(collections, new Set(['web110']))[key]).toBe(collections[key]);
    },
  );
});

describe('findMissingCourseIds', () => {
  test('ignores existing courses and a null courseId', () => {
    expect(findMissingCourseIds({ ...collections, sessions: [buildSession()] }).size).toBe(0);
  });

  test('searches every dependent collection', () => {
    const courseIds = findMissingCourseIds({
      courses: [],
      topics: [buildTopic({ courseId: 'a' })],
      slots: [buildSlot({ courseId: 'b' })],
      notes: [buildNote({ courseId: 'c' })],
      sessions: [buildSession({ courseId: 'd' })],
    });

    expect(courseIds).toEqual(new Set(['a', 'b', 'c', 'd']));
  });
});
