import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { MemoryStorage } from '@test/support/MemoryStorage';

/** Returns `POPULATED_DATA` in storage, with `text` under `key`. */
export function createStorageWithText(key: string, text: string) {
  const storage = new MemoryStorage(POPULATED_DATA);
  storage.entries.set(key, text);
  return storage;
}
