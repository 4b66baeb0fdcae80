import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { fromPickerDate, toPickerDate, toPickerMaximum } from '@/device/pickerValue';
import type { DateTimePickerProps } from '@/services/Services';

const MONDAY = 1;

/** Opens the system dialog once. The declarative component would reset it on each render. */
export function AndroidDateTimePicker({
  mode,
  value,
  maximumDate,
  timeFormat,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, value),
      maximumDate: toPickerMaximum(maximumDate),
      is24Hour: timeFormat === '24h',
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onConfirm(fromPickerDate(mode, date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
