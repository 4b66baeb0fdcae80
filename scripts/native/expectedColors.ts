import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

/** The theme tokens that app.json repeats for the native projects. */
export const EXPECTED_COLORS = {
  light: { background: LIGHT_COLORS.background, primary: LIGHT_COLORS.foreground.primary },
  dark: { background: DARK_COLORS.background, primary: DARK_COLORS.foreground.primary },
};
