import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ForegroundName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ForegroundName;
  isCentered?: boolean;
  /** Gives all digits one width, for times and counters. */
  isTabular?: boolean;
  /** For a span inside larger text. Android would apply the span's line height to the whole line. */
  isInline?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  isInline,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE.regular}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors.foreground[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        isInline && styles.inline,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  inline: { lineHeight: undefined },
  tabular: { fontVariant: ['tabular-nums'] },
});
