import { SCHEMA_VERSION } from '@/domain/settings';
import { inspectStorage, type Corruption } from '@/storage/inspectStorage';
import { readStringArray, tryWrite, writeJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

/** Appends the raw text of each corrupt key to `backup.<key>`, unless it is already there. */
export function backUpCorruptKeys(
  storage: KeyValueStorage,
  corruptions: readonly Corruption[],
): void {
  for (const { key } of corruptions) {
    const rawText = storage.get(key);
    const backupTexts = readStringArray(storage, `backup.${key}`);
    if (rawText !== undefined && !backupTexts.includes(rawText)) {
      writeJson(storage, `backup.${key}`, [...backupTexts, rawText]);
    }
  }
}

/**
 * Backs up every corrupt key, then replaces each with its readable part. Returns false if a write
 * fails. The operation is idempotent, so an interrupted reset can run again.
 */
export function resetCorruptData(storage: KeyValueStorage): boolean {
  return tryWrite(() => {
    const { readableData, corruptions } = inspectStorage(storage);
    const replacements = { ...readableData, schemaVersion: SCHEMA_VERSION };
    backUpCorruptKeys(storage, corruptions);
    for (const { key } of corruptions) {
      writeJson(storage, key, replacements[key]);
    }
  });
}
