import {
  DEPENDENT_KEYS,
  findMissingCourseIds,
  removeCourses,
  type Collections,
} from '@/domain/collections';
import { isCourse } from '@/domain/course';
import { isNote } from '@/domain/note';
import { DEFAULT_SETTINGS, isSettings, SCHEMA_VERSION, type Settings } from '@/domain/settings';
import { isStudySession } from '@/domain/studySession';
import { isTimetableSlot } from '@/domain/timetableSlot';
import { isTopic } from '@/domain/topic';
import { isIntegerInRange, isObject } from '@/lib/typeGuards';
import { readJson, readStringArray } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import { readCollection } from '@/storage/readCollection';
import type { CriticalKey } from '@/storage/storedData';

export type Corruption = {
  key: CriticalKey;
  /** The number of invalid or duplicate records; null when the whole value is unreadable. */
  invalidCount: number | null;
  /** The number of valid records whose course is missing. */
  orphanCount: number;
};

export type StorageReport = {
  /** Everything readable, without references to missing courses. */
  readableData: Collections & { settings: Settings };
  /** One entry per corrupt key. */
  corruptions: Corruption[];
};

function countOrphans(
  records: readonly { courseId: string | null }[],
  lostCourseIds: ReadonlySet<string | null>,
): number {
  return lostCourseIds.size === 0
    ? 0
    : records.filter((record) => lostCourseIds.has(record.courseId)).length;
}

function inspectCollections(storage: KeyValueStorage): {
  collections: Collections;
  corruptions: Corruption[];
} {
  const contents = {
    courses: readCollection(storage, 'courses', isCourse),
    topics: readCollection(storage, 'topics', isTopic),
    slots: readCollection(storage, 'slots', isTimetableSlot),
    notes: readCollection(storage, 'notes', isNote),
    sessions: readCollection(storage, 'sessions', isStudySession),
  };
  const collections = {
    courses: contents.courses.records,
    topics: contents.topics.records,
    slots: contents.slots.records,
    notes: contents.notes.records,
    sessions: contents.sessions.records,
  };

  // Only an intact `courses` value proves that a deletion in `deletedCourseIds` was committed.
  const deletedCourseIds =
    contents.courses.invalidCount === 0 ? readStringArray(storage, 'deletedCourseIds') : [];
  const missingCourseIds = findMissingCourseIds(collections);
  const lostCourseIds = new Set(
    [...missingCourseIds].filter((id) => !deletedCourseIds.includes(id)),
  );

  const results: Corruption[] = [
    ...DEPENDENT_KEYS.map((key) => ({
      key,
      invalidCount: contents[key].invalidCount,
      orphanCount: countOrphans(collections[key], lostCourseIds),
    })),
    { key: 'courses', invalidCount: contents.courses.invalidCount, orphanCount: 0 },
  ];
  return {
    collections:
      missingCourseIds.size > 0 ? removeCourses(collections, missingCourseIds) : collections,
    corruptions: results.filter((result) => result.invalidCount !== 0 || result.orphanCount > 0),
  };
}

export function hasNewerSchema(storage: KeyValueStorage): boolean {
  const settings = readJson(storage, 'settings');
  const versions = [
    readJson(storage, 'schemaVersion'),
    isObject(settings) ? settings.schemaVersion : undefined,
  ];
  return versions.some((version) => isIntegerInRange(version, SCHEMA_VERSION + 1, Infinity));
}

/** Reads and validates the critical keys. Writes nothing. */
export function inspectStorage(storage: KeyValueStorage): StorageReport {
  const { collections, corruptions } = inspectCollections(storage);
  const settings = readJson(storage, 'settings', DEFAULT_SETTINGS);
  if (!isSettings(settings)) {
    corruptions.push({ key: 'settings', invalidCount: null, orphanCount: 0 });
  }
  if (readJson(storage, 'schemaVersion', SCHEMA_VERSION) !== SCHEMA_VERSION) {
    corruptions.push({ key: 'schemaVersion', invalidCount: null, orphanCount: 0 });
  }
  return {
    readableData: { ...collections, settings: isSettings(settings) ? settings : DEFAULT_SETTINGS },
    corruptions,
  };
}
