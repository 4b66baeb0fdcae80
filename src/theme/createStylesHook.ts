import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

/** Builds one style sheet per color scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(createStyles(DARK_COLORS)),
  };
  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
