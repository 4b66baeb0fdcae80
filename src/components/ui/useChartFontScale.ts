import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/typography';

export function useChartFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.fixed);
}
