import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { AndroidDateTimePicker } from '@/device/AndroidDateTimePicker';
import { generateId } from '@/device/generateId';
import { getAccessibleTimeout } from '@/device/getAccessibleTimeout';
import { IosDateTimePicker } from '@/device/IosDateTimePicker';
import { openMmkvStorage } from '@/device/openMmkvStorage';
import { playHapticFeedback } from '@/device/playHapticFeedback';
import { setNativeAppearance } from '@/device/setNativeAppearance';
import type { Services } from '@/services/Services';

const DEVICE_SERVICES: Services = {
  openStorage: openMmkvStorage,
  generateId,
  playHapticFeedback,
  setNativeAppearance,
  getAccessibleTimeout,
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
};

function PhoneApp(): ReactNode {
  return <App services={DEVICE_SERVICES} />;
}

registerRootComponent(PhoneApp);
