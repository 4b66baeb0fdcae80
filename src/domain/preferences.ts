import { TIME_FORMATS, type TimeFormat } from '@/lib/clockTime';
import { isObject, isOneOf } from '@/lib/typeGuards';

const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCES)[number];

export const TIMETABLE_VIEWS = ['list', 'week'] as const;
export type TimetableView = (typeof TIMETABLE_VIEWS)[number];

export type Preferences = {
  appearance: AppearancePreference;
  timeFormat: TimeFormat;
  timetableView: TimetableView;
};

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  timeFormat: '24h',
  timetableView: 'list',
};

export function isPreferences(value: unknown): value is Preferences {
  return (
    isObject(value) &&
    isOneOf(value.appearance, APPEARANCES) &&
    isOneOf(value.timeFormat, TIME_FORMATS) &&
    isOneOf(value.timetableView, TIMETABLE_VIEWS)
  );
}
