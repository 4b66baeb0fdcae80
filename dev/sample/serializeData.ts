import { SCHEMA_VERSION } from '@/domain/settings';
import type { StoredData } from '@/storage/storedData';

/** Returns the text of each storage key for `data`. */
export function serializeData(data: Partial<StoredData>): Record<string, string> {
  const entries = Object.entries({ schemaVersion: SCHEMA_VERSION, ...data }).filter(
    ([, value]) => value !== null,
  );
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}
