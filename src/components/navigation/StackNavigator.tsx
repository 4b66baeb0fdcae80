import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';

export function StackNavigator(): ReactNode {
  const { colorScheme, colors } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  // The navigators paint this background during transitions.
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false, animation }} />
    </ThemeProvider>
  );
}
