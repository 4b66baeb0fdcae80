import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function playHapticFeedback(): void {
  // On Android, `impactAsync` needs the VIBRATE permission.
  if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  } else {
    void impactAsync(ImpactFeedbackStyle.Light);
  }
}
