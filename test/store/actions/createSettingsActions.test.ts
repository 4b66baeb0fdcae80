import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { createTestStore } from '@test/support/launchStore';
import { buildPreferences, buildSettings } from '@test/support/recordBuilders';

test.each([0, 450])('setWeeklyTarget saves %i minutes', (targetMinutes) => {
  const { actions, getState } = createTestStore({ settings: buildSettings(600) });

  actions.setWeeklyTarget(targetMinutes);

  expect(getState().settings).toEqual(buildSettings(targetMinutes));
});

test('updatePreferences keeps the other preferences', () => {
  const { actions, getState } = createTestStore({
    preferences: buildPreferences({ appearance: 'dark' }),
  });

  actions.updatePreferences({ timetableView: 'week' });

  expect(getState().preferences).toEqual(
    buildPreferences({ appearance: 'dark', timetableView: 'week' }),
  );
});

describe('deleteAllData', () => {
  test('removes every key, including backups', () => {
    const { actions, storage } = createTestStore(POPULATED_DATA);
    storage.set('backup.notes', '["["]');

    actions.deleteAllData();

    expect(storage.entries.size).toBe(0);
  });

  test('returns to the state of a fresh install, without a pending Undo', () => {
    const { actions, getState } = createTestStore(POPULATED_DATA);
    actions.selectStudyWeek('2020-01-01');
    actions.deleteSession('session');

    actions.deleteAllData();

    expect(getState()).toEqual({
      ...createTestStore().getState(),
      toast: { kind: 'success', message: 'All data deleted' },
    });
  });
});
