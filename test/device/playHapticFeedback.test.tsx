import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHapticFeedback } from '@/device/playHapticFeedback';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test('calls only the API that needs no permission on the platform', () => {
  playHapticFeedback();
  expect({
    impactCalls: jest.mocked(impactAsync).mock.calls,
    viewFeedbackCalls: jest.mocked(performAndroidHapticsAsync).mock.calls,
  }).toEqual(
    Platform.select({
      ios: { impactCalls: [['light']], viewFeedbackCalls: [] },
      android: { impactCalls: [], viewFeedbackCalls: [['context-click']] },
    }),
  );
});
