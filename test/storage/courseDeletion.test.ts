import { loadData } from '@/storage/loadData';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { createStorageWithText } from '@test/support/createStorageWithText';
import { createTestStore, loadValidData } from '@test/support/launchStore';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { COURSE_ID } from '@test/support/recordBuilders';

function createPendingStorage(coursesText: string) {
  const storage = createStorageWithText('courses', coursesText);
  storage.entries.set('deletedCourseIds', JSON.stringify([COURSE_ID]));
  return storage;
}

describe('loading a committed deletion', () => {
  const coursesText = JSON.stringify(POPULATED_DATA.courses.slice(1));

  function deleteCourseWithCleanup() {
    const store = createTestStore(POPULATED_DATA);
    store.actions.deleteCourse(COURSE_ID);
    return store;
  }

  test('finishes the cleanup', () => {
    const storage = createPendingStorage(coursesText);

    loadData(storage);

    expect(storage.entries).toEqual(deleteCourseWithCleanup().storage.entries);
  });

  test.each([0, 1, 2, 3, 4])(
    'gives the same data on each launch when cleanup write %i fails',
    (writeIndex) => {
      const expectedData = deleteCourseWithCleanup().getData();
      const storage = createPendingStorage(coursesText);
      storage.failNextWrite(writeIndex);

      expect(loadValidData(storage)).toEqual(expectedData);
      expect(loadValidData(storage)).toEqual(expectedData);
    },
  );

  test('reports corruption when deletedCourseIds is unreadable', () => {
    const storage = createPendingStorage(coursesText);
    storage.set('deletedCourseIds', '["net');

    expect(loadData(storage).status).toBe('corrupt');
  });
});

test('loading an uncommitted deletion removes only deletedCourseIds', () => {
  const storage = createPendingStorage(JSON.stringify(POPULATED_DATA.courses));

  loadData(storage);

  expect(storage.entries).toEqual(new MemoryStorage(POPULATED_DATA).entries);
});

test('loading a deletion with unreadable courses counts its records as orphans', () => {
  expect(loadData(createPendingStorage('['))).toMatchObject({
    report: {
      corruptions: expect.arrayContaining([{ key: 'notes', invalidCount: 0, orphanCount: 2 }]),
    },
  });
});

test.each(['["net', '{}', '[1]'])('deletedCourseIds %s does not block valid data', (text) => {
  expect(loadValidData(createStorageWithText('deletedCourseIds', text))).toEqual(POPULATED_DATA);
});
