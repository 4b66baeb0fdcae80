import { Appearance } from 'react-native';

import { setNativeAppearance } from '@/device/setNativeAppearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('maps the appearance %s to the color scheme %s', (appearance, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  setNativeAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
});
