import { describeReset } from '@/modules/recovery/model/describeReset';
import { inspectStorage } from '@/storage/inspectStorage';
import type { StoredData } from '@/storage/storedData';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';

function describeCorruption(key: string, text: string, data: Partial<StoredData> = {}) {
  const storage = new MemoryStorage(data);
  storage.set(key, text);
  return describeReset(inspectStorage(storage));
}

test('names a collection that is wholly unreadable', () => {
  expect(describeCorruption('notes', '[{', POPULATED_DATA)).toEqual({
    removedItems: ['Your notes, which cannot be read'],
    keptItems: ['2 courses', '3 topics', '2 classes', '2 study sessions'],
  });
});

test('counts the invalid and the valid records of one collection', () => {
  const text = JSON.stringify([buildSlot(), {}, null]);

  expect(describeCorruption('slots', text, { courses: [buildCourse()] })).toEqual({
    removedItems: ['2 classes that cannot be read'],
    keptItems: ['1 course', '1 class'],
  });
});

test('lists lost courses before the records that depend on them', () => {
  expect(describeCorruption('courses', '[{', POPULATED_DATA).removedItems).toEqual([
    'Your courses, which cannot be read',
    '3 topics whose course is missing',
    '2 classes whose course is missing',
    '2 notes whose course is missing',
  ]);
});

test('keeps the sessions of a lost course as General', () => {
  expect(describeCorruption('courses', '[{', POPULATED_DATA).keptItems).toEqual([
    '2 study sessions (2 moved to General)',
  ]);
});

test.each([
  ['settings', 'Your weekly target'],
  ['schemaVersion', 'A damaged app setting, but nothing you entered'],
])('describes an unreadable %s key', (key, expectedText) => {
  expect(describeCorruption(key, '{')).toEqual({ removedItems: [expectedText], keptItems: [] });
});
