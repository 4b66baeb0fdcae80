import { DEPENDENT_KEYS, type Collections } from '@/domain/collections';
import { readStringArray, tryWrite, writeJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

type CourseDeletion = { courseId: string; previous: Collections; next: Collections };

function writeCleanup(
  storage: KeyValueStorage,
  collections: Collections,
  staleKeys: readonly (keyof Collections)[],
): void {
  for (const key of staleKeys) {
    writeJson(storage, key, collections[key]);
  }
  writeJson(storage, 'deletedCourseIds', null);
}

/** Rewrites `staleKeys`. On failure `deletedCourseIds` remains, and the next launch retries. */
export function finishCourseDeletion(
  storage: KeyValueStorage,
  collections: Collections,
  staleKeys: readonly (keyof Collections)[],
): void {
  tryWrite(() => writeCleanup(storage, collections, staleKeys));
}

/**
 * Finishes any pending deletion of `courseId`, so that a course saved with that ID does not regain
 * the deleted records. Throws if a write fails.
 */
export function releaseCourseId(
  storage: KeyValueStorage,
  collections: Collections,
  courseId: string,
): void {
  if (readStringArray(storage, 'deletedCourseIds').includes(courseId)) {
    writeCleanup(storage, collections, DEPENDENT_KEYS);
  }
}

/**
 * The write of `courses` commits the deletion. `deletedCourseIds` is written before it, so that
 * loading can tell the records of a deleted course from corrupt data.
 */
export function writeCourseDeletion(
  storage: KeyValueStorage,
  { courseId, previous, next }: CourseDeletion,
): void {
  const pendingCourseIds = readStringArray(storage, 'deletedCourseIds');
  writeJson(storage, 'deletedCourseIds', [...pendingCourseIds, courseId]);
  writeJson(storage, 'courses', next.courses);

  const changedKeys = DEPENDENT_KEYS.filter((key) => next[key] !== previous[key]);
  finishCourseDeletion(storage, next, pendingCourseIds.length > 0 ? DEPENDENT_KEYS : changedKeys);
}
