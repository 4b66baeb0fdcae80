import type { Course } from '@/domain/course';
import type { Note } from '@/domain/note';
import type { StudySession } from '@/domain/studySession';
import type { TimetableSlot } from '@/domain/timetableSlot';
import type { Topic } from '@/domain/topic';

export type Collections = {
  courses: readonly Course[];
  topics: readonly Topic[];
  slots: readonly TimetableSlot[];
  notes: readonly Note[];
  sessions: readonly StudySession[];
};

/** The collections whose records have a `courseId`. */
export const DEPENDENT_KEYS = ['topics', 'slots', 'notes', 'sessions'] as const;

type DependentRecord = { courseId: string | null };

/**
 * Removes the courses in `courseIds` with their topics, slots and notes, and unlinks their
 * sessions. A dependent collection that does not change keeps its identity.
 */
export function removeCourses(
  collections: Collections,
  courseIds: ReadonlySet<string>,
): Collections {
  function isAffected({ courseId }: DependentRecord): boolean {
    return courseId !== null && courseIds.has(courseId);
  }

  function removeAffected<Item extends DependentRecord>(records: readonly Item[]): readonly Item[] {
    return records.some(isAffected) ? records.filter((record) => !isAffected(record)) : records;
  }

  const { courses, topics, slots, notes, sessions } = collections;
  return {
    courses: courses.filter((course) => !courseIds.has(course.id)),
    topics: removeAffected(topics),
    slots: removeAffected(slots),
    notes: removeAffected(notes),
    sessions: sessions.some(isAffected)
      ? sessions.map((session) => (isAffected(session) ? { ...session, courseId: null } : session))
      : sessions,
  };
}

/** Returns each `courseId` that a record has and no course has. */
export function findMissingCourseIds(collections: Collections): Set<string> {
  const courseIds = new Set<string>();
  for (const key of DEPENDENT_KEYS) {
    for (const { courseId } of collections[key]) {
      if (courseId !== null) {
        courseIds.add(courseId);
      }
    }
  }
  for (const course of collections.courses) {
    courseIds.delete(course.id);
  }
  return courseIds;
}
