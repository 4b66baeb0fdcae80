import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { StoredData } from '@/storage/storedData';

/** In-memory storage whose writes can be made to fail. `set` with any text corrupts a key. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** The key of each successful write, in order. `clearAll` is recorded as "*". */
  readonly writtenKeys: string[] = [];
  private attemptCount = 0;
  private isFailingAttempt: (attemptIndex: number) => boolean = () => false;

  constructor(data: Partial<StoredData> = {}) {
    for (const [key, value] of Object.entries(data)) {
      if (value !== null) {
        this.entries.set('schemaVersion', '1');
        this.entries.set(key, JSON.stringify(value));
      }
    }
  }

  get(key: string) {
    return this.entries.get(key);
  }

  set(key: string, value: string) {
    this.recordWrite(key);
    this.entries.set(key, value);
  }

  delete(key: string) {
    this.recordWrite(key);
    this.entries.delete(key);
  }

  clearAll() {
    this.recordWrite('*');
    this.entries.clear();
  }

  /** Returns the parsed value of `key`, or null if it is absent. */
  readValue<Key extends keyof StoredData>(key: Key): StoredData[Key] {
    return JSON.parse(this.get(key) ?? 'null');
  }

  /** Fails one write, after `successCount` successful ones. */
  failNextWrite(successCount = 0) {
    const failingIndex = this.attemptCount + successCount;
    this.isFailingAttempt = (attemptIndex) => attemptIndex === failingIndex;
  }

  /** Fails every write after `successCount` successful ones, as a full disk or a kill does. */
  failAllWrites(successCount = 0) {
    const firstFailingIndex = this.attemptCount + successCount;
    this.isFailingAttempt = (attemptIndex) => attemptIndex >= firstFailingIndex;
  }

  allowWrites() {
    this.isFailingAttempt = () => false;
  }

  private recordWrite(key: string) {
    if (this.isFailingAttempt(this.attemptCount++)) {
      throw new Error(`Simulated write failure for key: ${key}`);
    }
    this.writtenKeys.push(key);
  }
}
