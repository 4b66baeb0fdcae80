import { isSettings, validateWeeklyTarget } from '@/domain/settings';
import { buildSettings } from '@test/support/recordBuilders';

test.each([0, 450, 10_080])('accepts a target of %d minutes', (targetMinutes) => {
  expect(validateWeeklyTarget(targetMinutes)).toBeUndefined();
  expect(isSettings(buildSettings(targetMinutes))).toBe(true);
});

test.each([-1, 0.5, 10_081, NaN])('rejects a target of %d minutes', (targetMinutes) => {
  expect(validateWeeklyTarget(targetMinutes)).toBe('Enter hours from 0 to 168, like 10 or 7.5');
  expect(isSettings(buildSettings(targetMinutes))).toBe(false);
});

test('isSettings rejects another schemaVersion', () => {
  expect(isSettings({ weeklyTargetMinutes: 0, schemaVersion: 0 })).toBe(false);
});
