import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/storage/KeyValueStorage';

export function openMmkvStorage(): KeyValueStorage {
  // The other recovery strategy discards the whole file after a checksum error.
  const mmkv = createMMKV({ id: 'syllamint', recoveryStrategy: 'recover-on-error' });

  // `remove` returns false both for a failure and for an absent key.
  function deleteKey(key: string): void {
    if (!mmkv.remove(key) && mmkv.contains(key)) {
      throw new Error(`MMKV failed to remove key: ${key}`);
    }
  }

  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    delete: deleteKey,
    clearAll: () => mmkv.clearAll(),
  };
}
