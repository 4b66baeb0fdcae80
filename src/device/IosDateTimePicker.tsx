import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Overlay } from '@/components/overlay/Overlay';
import { OverlayButtons } from '@/components/overlay/OverlayButtons';
import { fromPickerDate, toPickerDate, toPickerMaximum } from '@/device/pickerValue';
import type { DateTimePickerProps } from '@/services/Services';
import { useTheme } from '@/theme/theme';

export function IosDateTimePicker({
  mode,
  title,
  value,
  maximumDate,
  timeFormat,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { colorScheme, colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => toPickerDate(mode, value));
  // iOS takes the hour cycle and the first weekday from the locale: 24 hours and Monday in en-GB.
  const locale = mode === 'time' && timeFormat === '12h' ? 'en-US' : 'en-GB';

  return (
    <Overlay variant="sheet" title={title} onClose={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        maximumDate={toPickerMaximum(maximumDate)}
        locale={locale}
        themeVariant={colorScheme}
        accentColor={colors.foreground.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
      <OverlayButtons
        confirmLabel="Done"
        onCancel={onDismiss}
        onConfirm={() => onConfirm(fromPickerDate(mode, selectedDate))}
      />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
