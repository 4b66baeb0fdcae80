import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/Services';

/** Confirms the text that is entered. See `pickValue`. */
export function TestDateTimePicker({ value, onConfirm }: DateTimePickerProps) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}
