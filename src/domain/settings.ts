import { MINUTES_PER_DAY } from '@/lib/duration';
import { isIntegerInRange, isObject } from '@/lib/typeGuards';
import { DAYS_PER_WEEK } from '@/lib/weekday';

export const SCHEMA_VERSION = 1;

export type Settings = {
  /** 0 means that no target is set. */
  weeklyTargetMinutes: number;
  schemaVersion: number;
};

export const DEFAULT_SETTINGS: Settings = { weeklyTargetMinutes: 0, schemaVersion: SCHEMA_VERSION };

function isWeeklyTarget(targetMinutes: unknown): boolean {
  return isIntegerInRange(targetMinutes, 0, DAYS_PER_WEEK * MINUTES_PER_DAY);
}

export function validateWeeklyTarget(targetMinutes: number): string | undefined {
  return isWeeklyTarget(targetMinutes) ? undefined : 'Enter hours from 0 to 168, like 10 or 7.5';
}

export function isSettings(value: unknown): value is Settings {
  return (
    isObject(value) &&
    isWeeklyTarget(value.weeklyTargetMinutes) &&
    value.schemaVersion === SCHEMA_VERSION
  );
}
