import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/theme/colors';

export type Theme = { colorScheme: 'light' | 'dark'; colors: Colors };

export const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
