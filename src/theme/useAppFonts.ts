import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILY } from '@/theme/typography';

import boldFont from '../../assets/fonts/Figtree-Bold.ttf';
import mediumFont from '../../assets/fonts/Figtree-Medium.ttf';
import regularFont from '../../assets/fonts/Figtree-Regular.ttf';
import semiBoldFont from '../../assets/fonts/Figtree-SemiBold.ttf';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONT_FAMILY.regular]: regularFont,
  [FONT_FAMILY.medium]: mediumFont,
  [FONT_FAMILY.semiBold]: semiBoldFont,
  [FONT_FAMILY.bold]: boldFont,
};

/** Returns true once loading has ended. After an error, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
