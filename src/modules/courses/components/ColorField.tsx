import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { LabeledField } from '@/components/form/LabeledField';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { COURSE_COLOR_NAMES, type CourseColorName } from '@/domain/course';
import { useTheme } from '@/theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

export function ColorField({ value, onChange }: FieldBinding<CourseColorName>): ReactNode {
  const { container, foreground } = useTheme().colors;
  return (
    <LabeledField label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {COURSE_COLOR_NAMES.map((color) => {
          const isSelected = color === value;
          const borderColor = isSelected ? foreground[color] : container[color];
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={color}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.swatch, { backgroundColor: container[color], borderColor }]}
            >
              <Icon
                name={isSelected ? 'checkmark-circle' : 'ellipse'}
                color={color}
                size={isSelected ? 'lg' : 'sm'}
              />
            </Touchable>
          );
        })}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.thick,
  },
});
