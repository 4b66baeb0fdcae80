import type { Collections } from '@/domain/collections';
import type { NoteDraft } from '@/domain/noteDraft';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { StudyTimer } from '@/domain/studyTimer';

/** Each property is stored as JSON under a key of the same name. Null is an absent key. */
export type StoredData = Collections & {
  settings: Settings;
  preferences: Preferences;
  timer: StudyTimer | null;
  noteDraft: NoteDraft | null;
};

/** The keys that block the launch, and are backed up, when they are corrupt. */
export type CriticalKey = keyof Collections | 'settings' | 'schemaVersion';

export type StorageKey =
  | keyof StoredData
  | CriticalKey
  | 'deletedCourseIds'
  | `backup.${CriticalKey}`;

export const EMPTY_DATA: StoredData = {
  courses: [],
  topics: [],
  slots: [],
  notes: [],
  sessions: [],
  settings: DEFAULT_SETTINGS,
  preferences: DEFAULT_PREFERENCES,
  timer: null,
  noteDraft: null,
};
