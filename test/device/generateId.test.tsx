import { generateId } from '@/device/generateId';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

test('takes the ID from expo-crypto, since Hermes has no crypto global', () => {
  expect(generateId()).toBe('native-uuid');
});
