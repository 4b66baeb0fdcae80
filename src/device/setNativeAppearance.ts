import { Appearance } from 'react-native';

import type { AppearancePreference } from '@/domain/preferences';

export function setNativeAppearance(appearance: AppearancePreference): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
