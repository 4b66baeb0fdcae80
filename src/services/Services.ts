import type { ComponentType } from 'react';

import type { AppearancePreference } from '@/domain/preferences';
import type { CalendarDate } from '@/lib/calendarDate';
import type { TimeFormat } from '@/lib/clockTime';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';

export type PickerMode = 'date' | 'time';

export type DateTimePickerProps = {
  mode: PickerMode;
  title: string;
  /** A CalendarDate in date mode, and a ClockTime in time mode. */
  value: string;
  maximumDate?: CalendarDate;
  timeFormat: TimeFormat;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
};

/** Everything that the app takes from the device. The entry point supplies it. */
export type Services = {
  /** Throws when the storage cannot be opened. */
  openStorage: () => KeyValueStorage;
  generateId: () => string;
  playHapticFeedback: () => void;
  /** Themes the views that the system draws, such as the keyboard and Android's pickers. */
  setNativeAppearance: (appearance: AppearancePreference) => void;
  /** Lengthens `timeoutMs` as the accessibility settings require, on a device that has them. */
  getAccessibleTimeout: (timeoutMs: number) => Promise<number>;
  /** The picker is open for as long as this component is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
