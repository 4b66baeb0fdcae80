import { createMMKV, type MMKV } from 'react-native-mmkv';

import { openMmkvStorage } from '@/device/openMmkvStorage';

// Under Jest, createMMKV returns the library's in-memory instance and does not call Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

function openPopulatedStorage() {
  const storage = openMmkvStorage();
  storage.set('courses', '[1]');
  storage.set('notes', '[2]');
  const mmkv: MMKV = jest.mocked(createMMKV).mock.results.at(-1)!.value;
  return { storage, mmkv };
}

test('asks MMKV to recover a damaged file', () => {
  openMmkvStorage();
  expect(createMMKV).toHaveBeenLastCalledWith({
    id: 'syllamint',
    recoveryStrategy: 'recover-on-error',
  });
});

test('returns the text that was set', () => {
  expect(openPopulatedStorage().storage.get('courses')).toBe('[1]');
});

test('deletes only the given key', () => {
  const { storage, mmkv } = openPopulatedStorage();
  storage.delete('courses');
  expect(mmkv.getAllKeys()).toEqual(['notes']);
});

test('accepts deleting an absent key', () => {
  expect(() => openMmkvStorage().delete('timer')).not.toThrow();
});

test('throws when a key remains after its deletion', () => {
  const { storage, mmkv } = openPopulatedStorage();
  jest.spyOn(mmkv, 'remove').mockReturnValue(false);
  expect(() => storage.delete('courses')).toThrow('MMKV failed to remove key: courses');
});

test('clears every key', () => {
  const { storage, mmkv } = openPopulatedStorage();
  storage.clearAll();
  expect(mmkv.getAllKeys()).toEqual([]);
});
