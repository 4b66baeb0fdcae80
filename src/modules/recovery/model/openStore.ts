import type { Preferences } from '@/domain/preferences';
import type { Services } from '@/services/Services';
import type { StorageReport } from '@/storage/inspectStorage';
import { loadData } from '@/storage/loadData';
import { resetCorruptData } from '@/storage/recovery';
import { createAppStore, type AppStore } from '@/store/createAppStore';

type OpenStoreResult =
  | { status: 'opened'; store: AppStore }
  | { status: 'corrupt'; report: StorageReport; preferences: Preferences; resetData: () => boolean }
  | { status: 'newer_version' }
  | { status: 'storage_unavailable' };

export function openStore({ openStorage, generateId }: Services): OpenStoreResult {
  try {
    const storage = openStorage();
    const result = loadData(storage);
    switch (result.status) {
      case 'loaded':
        return { status: 'opened', store: createAppStore(result.data, { storage, generateId }) };
      case 'corrupt':
        return { ...result, resetData: () => resetCorruptData(storage) };
      case 'newer_version':
        return result;
    }
  } catch {
    return { status: 'storage_unavailable' };
  }
}
