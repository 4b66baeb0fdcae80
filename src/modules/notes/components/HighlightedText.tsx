import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { splitByMatches } from '@/lib/textSearch';
import { createStylesHook } from '@/theme/createStylesHook';
import { FONT_FAMILY } from '@/theme/typography';

type HighlightedTextProps = TextProps & { text: string; terms: readonly string[] };

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitByMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={textProps.variant} color="warning" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  match: { fontFamily: FONT_FAMILY.semiBold, backgroundColor: colors.container.warning },
}));
