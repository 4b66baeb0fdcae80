import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { MAX_FONT_SCALE } from '@/theme/typography';

/** Text in a column of fixed width. */
export function ChartLabel(textProps: TextProps): ReactNode {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
      {...textProps}
    />
  );
}
