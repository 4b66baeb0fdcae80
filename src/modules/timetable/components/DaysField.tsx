import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FieldBinding } from '@/components/form/fieldTypes';
import { LabeledField } from '@/components/form/LabeledField';
import { useScrollOnFocus } from '@/components/form/useScrollOnFocus';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatShortWeekday, formatWeekday, WEEKDAYS, type Weekday } from '@/lib/weekday';
import { createStylesHook } from '@/theme/createStylesHook';
import { BORDER_WIDTH, RADIUS, SPACING } from '@/theme/tokens';

type DaysFieldProps = FieldBinding<Weekday[]> & { canSelectMultiple: boolean };

export function DaysField({
  value,
  onChange,
  error,
  focusRef,
  canSelectMultiple,
}: DaysFieldProps): ReactNode {
  const styles = useStyles();
  const fieldRef = useScrollOnFocus(focusRef);

  function toggleDay(toggledDay: Weekday): Weekday[] {
    return WEEKDAYS.filter((day) =>
      day === toggledDay ? !value.includes(day) : value.includes(day),
    );
  }

  return (
    <LabeledField ref={fieldRef} label={canSelectMultiple ? 'Days' : 'Day'} error={error}>
      <View style={styles.days}>
        {WEEKDAYS.map((day) => {
          const isSelected = value.includes(day);
          return (
            <Touchable
              key={day}
              role={canSelectMultiple ? 'checkbox' : 'radio'}
              aria-label={formatWeekday(day)}
              aria-checked={isSelected}
              onPress={() => onChange(canSelectMultiple ? toggleDay(day) : [day])}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text variant="label" color={isSelected ? 'inverse' : 'muted'} isCentered>
                {formatShortWeekday(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </LabeledField>
  );
}

const useStyles = createStylesHook((colors) => ({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xxs },
  day: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH.regular,
    borderColor: colors.border,
  },
  selectedDay: {
    borderColor: colors.foreground.primary,
    backgroundColor: colors.foreground.primary,
  },
}));
