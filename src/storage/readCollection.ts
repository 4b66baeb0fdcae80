import type { Collections } from '@/domain/collections';
import { readJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

type CollectionContents<Item> = {
  /** The valid records. Of several with the same ID, only the first is included. */
  records: Item[];
  /** The number of excluded elements; null when the text is not a JSON array. */
  invalidCount: number | null;
};

function removeDuplicateRecords<Item extends { id: string }>(records: Item[]): Item[] {
  const ids = new Set(records.map((record) => record.id));
  // Set.delete returns true only for the first record with each ID.
  return ids.size === records.length ? records : records.filter((record) => ids.delete(record.id));
}

export function readCollection<Item extends { id: string }>(
  storage: KeyValueStorage,
  key: keyof Collections,
  isValidRecord: (value: unknown) => value is Item,
): CollectionContents<Item> {
  const values = readJson(storage, key, []);
  if (!Array.isArray(values)) {
    return { records: [], invalidCount: null };
  }
  const records = removeDuplicateRecords(values.filter(isValidRecord));
  return { records, invalidCount: values.length - records.length };
}
