import { SCHEMA_VERSION } from '@/domain/settings';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { StorageKey } from '@/storage/storedData';

/** Returns `absentValue` for an absent key, and undefined for text that is not JSON. */
export function readJson(
  storage: KeyValueStorage,
  key: StorageKey,
  absentValue?: unknown,
): unknown {
  const text = storage.get(key);
  if (text === undefined) {
    return absentValue;
  }
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** An absent or unreadable key gives an empty array. */
export function readStringArray(storage: KeyValueStorage, key: StorageKey): string[] {
  const value = readJson(storage, key);
  return Array.isArray(value) ? value.filter((item) => typeof item === 'string') : [];
}

/** A null `value` deletes the key. The first value in empty storage is preceded by the version. */
export function writeJson(storage: KeyValueStorage, key: StorageKey, value: unknown): void {
  if (value === null) {
    storage.delete(key);
    return;
  }
  if (storage.get('schemaVersion') === undefined) {
    storage.set('schemaVersion', JSON.stringify(SCHEMA_VERSION));
  }
  storage.set(key, JSON.stringify(value));
}

/** Returns false if `write` throws. */
export function tryWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
