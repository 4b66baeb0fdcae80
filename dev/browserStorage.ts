import type { KeyValueStorage } from '@/storage/KeyValueStorage';

let shouldFailNextWrite = false;

export function failNextWrite(): void {
  shouldFailNextWrite = true;
}

function runWrite(write: () => void): void {
  if (shouldFailNextWrite) {
    shouldFailNextWrite = false;
    throw new Error('Simulated write failure');
  }
  write();
}

export const browserStorage: KeyValueStorage = {
  get: (key) => localStorage.getItem(key) ?? undefined,
  set: (key, value) => runWrite(() => localStorage.setItem(key, value)),
  delete: (key) => runWrite(() => localStorage.removeItem(key)),
  clearAll: () => runWrite(() => localStorage.clear()),
};
