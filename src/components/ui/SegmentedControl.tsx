import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/tokens';

type SegmentedControlProps<Value extends string> = {
  options: readonly Value[];
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="none" style={styles.control}>
      <View style={styles.track}>
        <SelectionIndicator selectedIndex={options.indexOf(value)} optionCount={options.length} />
      </View>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={labels[option]}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <Text variant="label" color={option === value ? 'primary' : 'muted'} isCentered>
            {labels[option]}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  control: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  track: { position: 'absolute', inset: SPACING.xs },
  segment: { flex: 1 },
}));
