import type { ReactNode } from 'react';

import type { FieldBinding } from '@/components/form/fieldTypes';
import type { FieldLabelOptions } from '@/components/form/LabeledField';
import { PickerField } from '@/components/form/PickerField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatClockTime } from '@/lib/clockTime';
import { formatShortDate } from '@/lib/dateFormat';
import { useCurrentDate } from '@/services/clock';
import type { PickerMode } from '@/services/Services';
import { useServices } from '@/services/ServicesContext';
import { useTimeFormat } from '@/store/selectorHooks';

type DateTimeFieldProps = FieldLabelOptions &
  Omit<FieldBinding<string>, 'value'> & {
    mode: PickerMode;
    /** A CalendarDate or null in date mode, and a ClockTime in time mode. */
    value: string | null;
    maximumDate?: CalendarDate;
    onClear?: () => void;
  };

export function DateTimeField({
  mode,
  value,
  maximumDate,
  onChange,
  onClear,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const today = useCurrentDate();
  const timeFormat = useTimeFormat();

  function formatValue(): string {
    if (value === null) {
      return 'Not set';
    }
    return mode === 'date' ? formatShortDate(value, today) : formatClockTime(value, timeFormat);
  }

  function renderPicker(closePicker: () => void): ReactNode {
    return (
      <DateTimePicker
        mode={mode}
        title={fieldProps.label}
        value={value ?? today}
        maximumDate={maximumDate}
        timeFormat={timeFormat}
        onConfirm={(pickedValue) => {
          closePicker();
          onChange(pickedValue);
        }}
        onDismiss={closePicker}
      />
    );
  }

  const valueText = formatValue();
  return (
    <PickerField
      {...fieldProps}
      accessibleValue={valueText}
      onClear={value === null ? undefined : onClear}
      renderPicker={renderPicker}
    >
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color="text" />
      <Text color={value === null ? 'muted' : 'text'}>{valueText}</Text>
    </PickerField>
  );
}
