import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { AppearancePreference } from '@/domain/preferences';
import { useServices } from '@/services/ServicesContext';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '@/theme/theme';

type AppearanceProviderProps = { appearance: AppearancePreference; children: ReactNode };

export function AppearanceProvider({ appearance, children }: AppearanceProviderProps): ReactNode {
  const { setNativeAppearance } = useServices();
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  useLayoutEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
