import { SCHEMA_VERSION } from '@/domain/settings';
import { hasNewerSchema, inspectStorage, type Corruption } from '@/storage/inspectStorage';
import { readJson, tryWrite, writeJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { CriticalKey } from '@/storage/storedData';

/** A backup that is itself corrupt is returned as one raw text, so appending does not erase it. */
function readBackupTexts(storage: KeyValueStorage, key: CriticalKey): string[] {
  const rawText = storage.get(`backup.${key}`);
  if (rawText === undefined) {
    return [];
  }
  const value = readJson(storage, `backup.${key}`);
  return Array.isArray(value) && value.every((item) => typeof item === 'string')
    ? value
    : [rawText];
}

/** Appends the raw text of each corrupt key to `backup.<key>`, unless it is already there. */
export function backUpCorruptKeys(
  storage: KeyValueStorage,
  corruptions: readonly Corruption[],
): void {
  for (const { key } of corruptions) {
    const rawText = storage.get(key);
    const backupTexts = readBackupTexts(storage, key);
    if (rawText !== undefined && !backupTexts.includes(rawText)) {
      writeJson(storage, `backup.${key}`, [...backupTexts, rawText]);
    }
  }
}

/**
 * Backs up every corrupt key, then replaces each with its readable part. Returns false if a write
 * fails or the schema is newer. The operation is idempotent, so an interrupted reset can run again.
 */
export function resetCorruptData(storage: KeyValueStorage): boolean {
  if (hasNewerSchema(storage)) {
    return false;
  }
  return tryWrite(() => {
    const { readableData, corruptions } = inspectStorage(storage);
    const replacements = { ...readableData, schemaVersion: SCHEMA_VERSION };
    backUpCorruptKeys(storage, corruptions);
    for (const { key } of corruptions) {
      writeJson(storage, key, replacements[key]);
    }
  });
}
