import { loadData } from '@/storage/loadData';
import { resetCorruptData } from '@/storage/recovery';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { CORRUPTION_CASES } from '@test/storage/corruptionCases';
import { createStorageWithText } from '@test/support/createStorageWithText';
import { copyStorage, loadValidData } from '@test/support/launchStore';
import { MemoryStorage } from '@test/support/MemoryStorage';

function readBackup(storage: MemoryStorage, key: string): string[] {
  return JSON.parse(storage.get(`backup.${key}`) ?? '[]');
}

/** Returns the keys of `original` whose text is neither unchanged nor backed up in `storage`. */
function findLostKeys(original: MemoryStorage, storage: MemoryStorage) {
  return [...original.entries]
    .filter(([key, text]) => storage.get(key) !== text && !readBackup(storage, key).includes(text))
    .map(([key]) => key);
}

describe.each(CORRUPTION_CASES)('$key with $defect', (corruptionCase) => {
  const { key, text, invalidCount, orphanCount = 0, expectedValue } = corruptionCase;
  const original = createStorageWithText(key, text);

  function createResetStorage() {
    const storage = copyStorage(original);
    resetCorruptData(storage);
    return storage;
  }

  /** Runs a reset once for each of its writes, with that write failing. */
  function runInterruptedResets() {
    return createResetStorage().writtenKeys.map((_key, writeIndex) => {
      const storage = copyStorage(original);
      storage.failNextWrite(writeIndex);
      return { storage, isReset: resetCorruptData(storage) };
    });
  }

  test('is reported at launch', () => {
    expect(loadData(copyStorage(original))).toMatchObject({
      status: 'corrupt',
      report: { corruptions: expect.arrayContaining([{ key, invalidCount, orphanCount }]) },
    });
  });

  test('is backed up once, and not overwritten, by repeated launches', () => {
    const storage = copyStorage(original);

    loadData(storage);
    loadData(storage);

    expect(readBackup(storage, key)).toEqual([text]);
    expect(storage.get(key)).toBe(text);
  });

  test('is replaced with its readable part by a reset', () => {
    const storage = copyStorage(original);

    expect(resetCorruptData(storage)).toBe(true);
    expect(storage.get(key)).toBe(JSON.stringify(expectedValue));
    expect(loadData(storage).status).toBe('loaded');
  });

  test('is unchanged when the backup cannot be written', () => {
    const storage = copyStorage(original);
    storage.failNextWrite();

    expect(resetCorruptData(storage)).toBe(false);
    expect(storage.entries).toEqual(original.entries);
  });

  test('loses no text when any write of a reset fails', () => {
    for (const { storage, isReset } of runInterruptedResets()) {
      expect(isReset).toBe(false);
      expect(findLostKeys(original, storage)).toEqual([]);
    }
  });

  test('has the same result when an interrupted reset runs again', () => {
    for (const { storage } of runInterruptedResets()) {
      loadData(storage);
      resetCorruptData(storage);

      expect(storage.entries).toEqual(createResetStorage().entries);
    }
  });
});

describe('a reset with one unreadable course', () => {
  const { courses, topics, slots, notes, sessions } = POPULATED_DATA;
  const text = JSON.stringify([{ ...courses[0], name: null }, courses[1]]);

  test('keeps the other course, its records and every session', () => {
    const storage = createStorageWithText('courses', text);

    resetCorruptData(storage);

    expect(loadValidData(storage)).toEqual({
      ...POPULATED_DATA,
      courses: [courses[1]],
      topics: [topics[2]],
      slots: [slots[1]],
      notes: [notes[1]],
      sessions: [{ ...sessions[0], courseId: null }, sessions[1]],
    });
  });

  test.each(['topics', 'slots', 'notes', 'sessions'] as const)('backs up its %s', (key) => {
    const storage = createStorageWithText('courses', text);

    resetCorruptData(storage);

    expect(readBackup(storage, key)).toEqual([JSON.stringify(POPULATED_DATA[key])]);
  });
});

test('a reset writes only the corrupt key and its backup', () => {
  const storage = createStorageWithText('notes', '[');

  resetCorruptData(storage);

  expect(storage.writtenKeys).toEqual(['backup.notes', 'notes']);
});

test('a reset of valid data writes nothing', () => {
  const storage = new MemoryStorage(POPULATED_DATA);

  expect(resetCorruptData(storage)).toBe(true);
  expect(storage.writtenKeys).toEqual([]);
});

test('a reset refuses data of a newer schema version', () => {
  const storage = createStorageWithText('schemaVersion', '2');

  expect(resetCorruptData(storage)).toBe(false);
  expect(storage.writtenKeys).toEqual([]);
});

test('a different corrupt text is appended to the backup', () => {
  const storage = createStorageWithText('notes', '[1');
  resetCorruptData(storage);
  storage.set('notes', '[2');

  resetCorruptData(storage);

  expect(readBackup(storage, 'notes')).toEqual(['[1', '[2']);
});

test.each(['["truncated', '{}', '[1]'])(
  'the unreadable backup %s is kept as an element',
  (text) => {
    const storage = createStorageWithText('notes', '[');
    storage.set('backup.notes', text);

    resetCorruptData(storage);

    expect(readBackup(storage, 'notes')).toEqual([text, '[']);
  },
);
