import type { Collections } from '@/domain/collections';
import { readJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

type CollectionContents<Item> = {
  /** The valid records. Of several with the same ID, only the first is included. */
  records: Item[];
  /** The number of excluded elements; null when the text is not a JSON array. */
  invalidCount: number | null;
};

export function readCollection<Item extends { id: string }>(
  storage: KeyValueStorage,
  key: keyof Collections,
  isValidRecord: (value: unknown) => value is Item,
): CollectionContents<Item> {
  const values = readJson(storage, key, []);
  if (!Array.isArray(values)) {
    return { records: [], invalidCount: null };
  }
  const recordsById = new Map<string, Item>();
  for (const value of values) {
    if (isValidRecord(value) && !recordsById.has(value.id)) {
      recordsById.set(value.id, value);
    }
  }
  return { records: [...recordsById.values()], invalidCount: values.length - recordsById.size };
}
