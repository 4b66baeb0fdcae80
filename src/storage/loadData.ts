import { DEPENDENT_KEYS, type Collections } from '@/domain/collections';
import { isDraftSaved, isNoteDraft, type NoteDraft } from '@/domain/noteDraft';
import { DEFAULT_PREFERENCES, isPreferences, type Preferences } from '@/domain/preferences';
import { isStudyTimer, isTimerSaved, type StudyTimer } from '@/domain/studyTimer';
import { finishCourseDeletion } from '@/storage/courseDeletion';
import { hasNewerSchema, inspectStorage, type StorageReport } from '@/storage/inspectStorage';
import { readJson, tryWrite } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import { backUpCorruptKeys } from '@/storage/recovery';
import type { StoredData } from '@/storage/storedData';

type LoadResult =
  | { status: 'loaded'; data: StoredData }
  | { status: 'corrupt'; report: StorageReport; preferences: Preferences }
  | { status: 'newer_version' };

function readPreferences(storage: KeyValueStorage): Preferences {
  const preferences = readJson(storage, 'preferences');
  return isPreferences(preferences) ? preferences : DEFAULT_PREFERENCES;
}

function readTimer(storage: KeyValueStorage, { sessions }: Collections): StudyTimer | null {
  const timer = readJson(storage, 'timer');
  return isStudyTimer(timer) && !isTimerSaved(timer, sessions) ? timer : null;
}

function readNoteDraft(storage: KeyValueStorage, { notes }: Collections): NoteDraft | null {
  const draft = readJson(storage, 'noteDraft');
  return isNoteDraft(draft) && !isDraftSaved(draft, notes) ? draft : null;
}

/** Loads everything at launch. No stored text makes it throw; only a failing `storage.get` does. */
export function loadData(storage: KeyValueStorage): LoadResult {
  if (hasNewerSchema(storage)) {
    return { status: 'newer_version' };
  }

  const preferences = readPreferences(storage);
  const report = inspectStorage(storage);
  const { readableData, corruptions } = report;
  if (corruptions.length > 0) {
    // A failure here loses nothing: `resetCorruptData` repeats the backup before it overwrites.
    tryWrite(() => backUpCorruptKeys(storage, corruptions));
    return { status: 'corrupt', report, preferences };
  }

  if (storage.get('deletedCourseIds') !== undefined) {
    finishCourseDeletion(storage, readableData, DEPENDENT_KEYS);
  }
  const timer = readTimer(storage, readableData);
  const noteDraft = readNoteDraft(storage, readableData);
  return { status: 'loaded', data: { ...readableData, preferences, timer, noteDraft } };
}
