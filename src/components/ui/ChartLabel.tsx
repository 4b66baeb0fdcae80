import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useChartFontScale } from '@/components/ui/useChartFontScale';
import { TEXT_VARIANTS } from '@/theme/typography';

/**
 * Text in a box of fixed size. It applies the font scale itself, because on Android
 * `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function ChartLabel({ variant = 'caption', style, ...textProps }: TextProps): ReactNode {
  const fontScale = useChartFontScale();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text
      variant={variant}
      color="muted"
      numberOfLines={1}
      allowFontScaling={false}
      style={[{ fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale }, style]}
      {...textProps}
    />
  );
}
