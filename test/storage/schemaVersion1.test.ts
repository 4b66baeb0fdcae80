import { loadData } from '@/storage/loadData';
import fixture from '@test/fixtures/schemaVersion1.json';
import { MemoryStorage } from '@test/support/MemoryStorage';

// The fixture stands for data on installed devices. Never edit it: add a migration instead.

function createFixtureStorage() {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(fixture)) {
    storage.set(key, JSON.stringify(value));
  }
  return storage;
}

test('loads every record and value of schema version 1', () => {
  const { courses, topics, slots, notes, sessions, settings, preferences, timer, noteDraft } =
    fixture;

  expect(loadData(createFixtureStorage())).toEqual({
    status: 'loaded',
    data: { courses, topics, slots, notes, sessions, settings, preferences, timer, noteDraft },
  });
});

test('changes no key of schema version 1 except deletedCourseIds', () => {
  const storage = createFixtureStorage();
  const expectedEntries = new Map(storage.entries);
  expectedEntries.delete('deletedCourseIds');

  loadData(storage);

  expect(storage.entries).toEqual(expectedEntries);
});
