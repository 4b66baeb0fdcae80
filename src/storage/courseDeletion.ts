import { DEPENDENT_KEYS, type Collections } from '@/domain/collections';
import { readStringArray, tryWrite, writeJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

type CourseDeletion = { courseId: string; previous: Collections; next: Collections };

/** Rewrites `staleKeys`. On failure `deletedCourseIds` remains, and the next launch retries. */
export function finishCourseDeletion(
  storage: KeyValueStorage,
  collections: Collections,
  staleKeys: readonly (keyof Collections)[],
): void {
  tryWrite(() => {
    for (const key of staleKeys) {
      writeJson(storage, key, collections[key]);
    }
    writeJson(storage, 'deletedCourseIds', null);
  });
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
