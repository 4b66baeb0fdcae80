import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform } from 'react-native';

import { listNativeViews } from '@test/support/queries';

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

export async function emitDeviceEvent(eventName: string, payload?: object) {
  await act(async () => DeviceEventEmitter.emit(eventName, payload));
}

/** Presses Back on Android, and swipes from the edge of the top screen on iOS. */
export async function performSystemBack() {
  if (Platform.OS === 'android') {
    await emitDeviceEvent('hardwareBackPress');
    return;
  }
  const topScreen = listNativeViews('RNSScreen').at(-1)!;
  const eventName = topScreen.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  await act(async () => fireEvent(topScreen, eventName, { nativeEvent: { dismissCount: 1 } }));
}

export async function setSafeAreaInsets(top: number, bottom: number) {
  const [provider] = listNativeViews('RNCSafeAreaProvider');
  const nativeEvent = { frame: WINDOW_FRAME, insets: { top, bottom, left: 0, right: 0 } };
  await act(async () => fireEvent(provider!, 'insetsChange', { nativeEvent }));
}

export function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
