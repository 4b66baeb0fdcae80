import fc from 'fast-check';

import { loadData } from '@/storage/loadData';
import { resetCorruptData } from '@/storage/recovery';
import { EMPTY_DATA } from '@/storage/storedData';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { createStorageWithText } from '@test/support/createStorageWithText';
import { loadValidData } from '@test/support/launchStore';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { buildSession } from '@test/support/recordBuilders';

test.each([
  ['empty storage', {}, EMPTY_DATA],
  ['valid data', POPULATED_DATA, POPULATED_DATA],
])('loads %s without writing', (_name, storedData, data) => {
  const storage = new MemoryStorage(storedData);

  expect(loadData(storage)).toEqual({ status: 'loaded', data });
  expect(storage.writtenKeys).toEqual([]);
});

test('loads a session whose date is after the current date', () => {
  const sessions = [buildSession({ date: '2999-01-01' })];

  expect(loadValidData(new MemoryStorage({ sessions })).sessions).toEqual(sessions);
});

test('throws when storage cannot be read', () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'get').mockImplementation(() => {
    throw new Error('Simulated read failure');
  });

  expect(() => loadData(storage)).toThrow('Simulated read failure');
});

describe('corrupt data', () => {
  test('includes records whose courses key is absent', () => {
    expect(loadData(new MemoryStorage({ notes: POPULATED_DATA.notes })).status).toBe('corrupt');
  });

  test('is reported with the stored preferences', () => {
    expect(loadData(createStorageWithText('notes', '['))).toMatchObject({
      preferences: POPULATED_DATA.preferences,
    });
  });

  test('is reported when the backup cannot be written', () => {
    const storage = createStorageWithText('notes', '[');
    storage.failAllWrites();

    expect(loadData(storage).status).toBe('corrupt');
  });
});

describe.each([
  ['preferences', { appearance: 'sepia' }],
  ['timer', { startDate: '2026-02-30' }],
  ['noteDraft', { input: { ...POPULATED_DATA.noteDraft.input, classDate: '2026-02-30' } }],
] as const)('unreadable %s', (key, invalidFields) => {
  test.each([
    ['truncated JSON', JSON.stringify(POPULATED_DATA[key]).slice(0, -5)],
    ['the wrong shape', '[]'],
    ['an invalid field', JSON.stringify({ ...POPULATED_DATA[key], ...invalidFields })],
  ])('loads as the default for %s', (_name, text) => {
    expect(loadValidData(createStorageWithText(key, text))).toEqual({
      ...POPULATED_DATA,
      [key]: EMPTY_DATA[key],
    });
  });
});

test.each([
  ['schemaVersion', '2'],
  ['settings', '{"schemaVersion":2}'],
])('writes nothing when %s has a newer version', (key, text) => {
  const storage = createStorageWithText(key, text);
  storage.entries.set('notes', '{"format":"unknown"}');
  storage.entries.set('deletedCourseIds', '["net101"]');

  expect(loadData(storage)).toEqual({ status: 'newer_version' });
  expect(storage.writtenKeys).toEqual([]);
});

describe('with arbitrary text under any keys', () => {
  const dataKeys = [...Object.keys(POPULATED_DATA), 'schemaVersion'];
  const keys = [...dataKeys, 'deletedCourseIds', ...dataKeys.map((key) => `backup.${key}`)];
  const validStorage = new MemoryStorage(POPULATED_DATA);

  function createEntryArbitrary(key: string) {
    const validText = validStorage.get(key) ?? '["net101"]';
    const editedText = fc
      .tuple(fc.nat(validText.length), fc.string({ maxLength: 2 }))
      .map(([index, text]) => validText.slice(0, index) + text + validText.slice(index + 1));
    return fc.tuple(
      fc.constant(key),
      fc.oneof(fc.string({ unit: 'binary' }), fc.json({ maxDepth: 2 }), editedText),
    );
  }

  function forEachStorage(check: (storage: MemoryStorage) => void) {
    const entriesArbitrary = fc.array(fc.oneof(...keys.map(createEntryArbitrary)), {
      minLength: 1,
      maxLength: 4,
    });
    const property = fc.property(entriesArbitrary, (entries) => {
      const storage = new MemoryStorage(POPULATED_DATA);
      for (const [key, text] of entries) {
        storage.set(key, text);
      }
      check(storage);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test('loading never throws', () => {
    forEachStorage((storage) => expect(() => loadData(storage)).not.toThrow());
  });

  test('one reset removes every corruption', () => {
    forEachStorage((storage) => {
      resetCorruptData(storage);

      expect(loadData(storage).status).not.toBe('corrupt');
    });
  });
});
