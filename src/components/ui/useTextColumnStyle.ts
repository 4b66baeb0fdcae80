import { useWindowDimensions, type ViewStyle } from 'react-native';

const DEFAULT_MIN_WIDTH = 112;

/**
 * Returns the style of a flexible column in a wrapping row. The row wraps when the column would be
 * narrower than `minWidth` times the font scale.
 */
export function useTextColumnStyle(minWidth = DEFAULT_MIN_WIDTH): ViewStyle {
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
}
