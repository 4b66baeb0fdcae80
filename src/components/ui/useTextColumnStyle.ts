import { useWindowDimensions, type ViewStyle } from 'react-native';

const DEFAULT_MIN_WIDTH = 112;

/**
 * Fills the rest of a line in a wrapping row. It has no flexShrink: Yoga gives a sole child that
 * both grows and shrinks a flex basis of 0, and the row then never wraps.
 */
export const WRAPPING_COLUMN_STYLE: ViewStyle = { flexGrow: 1, maxWidth: '100%' };

/**
 * Returns the style of a flexible column in a wrapping row. The row wraps when the column would be
 * narrower than `minWidth` times the font scale.
 */
export function useTextColumnStyle(minWidth = DEFAULT_MIN_WIDTH): ViewStyle {
  return { ...WRAPPING_COLUMN_STYLE, flexBasis: minWidth * useWindowDimensions().fontScale };
}
