import type { TextStyle } from 'react-native';

import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS } from '@/theme/tokens';

type InputState = { isFocused: boolean; isInvalid: boolean };

type InputFrameStyle = Pick<
  TextStyle,
  'borderRadius' | 'borderWidth' | 'borderColor' | 'outlineStyle' | 'outlineWidth' | 'outlineColor'
>;

/** Focus adds an outline, which unlike a wider border does not move the content. */
export function useInputFrameStyle({ isFocused, isInvalid }: InputState): InputFrameStyle {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.foreground.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.foreground.danger : validColor;
  return {
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.regular,
    borderColor,
    outlineStyle: 'solid',
    outlineWidth: isFocused ? BORDER_WIDTH.regular : 0,
    outlineColor: borderColor,
  };
}
