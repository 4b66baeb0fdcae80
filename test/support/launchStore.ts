import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import { loadData } from '@/storage/loadData';
import type { StoredData } from '@/storage/storedData';
import { createAppStore } from '@/store/createAppStore';
import { MemoryStorage } from '@test/support/MemoryStorage';

export type TestStore = ReturnType<typeof launchStore>;

export function loadValidData(storage: KeyValueStorage): StoredData {
  const result = loadData(storage);
  if (result.status !== 'loaded') {
    throw new Error(`Unexpected load status: ${result.status}`);
  }
  return result.data;
}

/** The copy accepts writes, and has an empty `writtenKeys`. */
export function copyStorage(storage: MemoryStorage) {
  const copy = new MemoryStorage();
  for (const [key, text] of storage.entries) {
    copy.entries.set(key, text);
  }
  return copy;
}

/** Loads `storage` and creates a store on it, as the app does at launch. */
export function launchStore(storage: MemoryStorage, idPrefix = 'generated') {
  let idCount = 0;
  const { actions, getState } = createAppStore(loadValidData(storage), {
    storage,
    generateId: () => `${idPrefix}-${++idCount}`,
  });

  /** Returns the persistent part of the in-memory state. */
  function getData(): StoredData {
    const { toast: _toast, selectedWeekStart: _selectedWeekStart, ...data } = getState();
    return data;
  }

  /** Returns what a relaunch would load. Does not change `storage`. */
  function reloadData() {
    return loadValidData(copyStorage(storage));
  }

  function pressUndo() {
    const { toast } = getState();
    if (!toast?.onUndo) {
      throw new Error(`Toast has no onUndo: ${JSON.stringify(toast)}`);
    }
    toast.onUndo();
  }

  return { storage, actions, getState, getData, reloadData, pressUndo };
}

export function createTestStore(data: Partial<StoredData> = {}) {
  return launchStore(new MemoryStorage(data));
}
