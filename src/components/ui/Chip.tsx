import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';
import { createStylesHook } from '@/theme/createStylesHook';
import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/theme/tokens';

type ChipProps = { label: string; dotTone?: Tone; isSelected: boolean; onPress: () => void };

/** One option of a single choice. */
export function Chip({ label, dotTone, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useTheme().colors;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {dotTone && (
          <View
            style={[styles.dot, { backgroundColor: foreground[isSelected ? 'inverse' : dotTone] }]}
          />
        )}
        <Text variant="label" color={isSelected ? 'inverse' : 'muted'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { paddingVertical: SPACING.xs },
  chip: {
    justifyContent: 'center',
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.foreground.primary, backgroundColor: colors.foreground.primary },
  dot: { width: SIZE.dot, height: SIZE.dot, borderRadius: RADIUS.full },
}));
