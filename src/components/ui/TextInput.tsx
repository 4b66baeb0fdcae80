import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';
import { SIZE } from '@/theme/tokens';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/theme/typography';

export function TextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE.regular}
      placeholderTextColor={colors.foreground.muted}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input downward.
  input: {
    minHeight: SIZE.control,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.foreground.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
