import type { Preferences } from '@/domain/preferences';
import { validateWeeklyTarget } from '@/domain/settings';
import { hasErrors } from '@/domain/validation';
import { EMPTY_DATA } from '@/storage/storedData';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult, StoreState } from '@/store/storeTypes';

export type SettingsActions = {
  setWeeklyTarget: (weeklyTargetMinutes: number) => ActionResult;
  updatePreferences: (changes: Partial<Preferences>) => ActionResult;
  deleteAllData: () => ActionResult;
};

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { storage, getState, commitChanges, commitValue } = context;

  function setWeeklyTarget(weeklyTargetMinutes: number): ActionResult {
    const errors = { weeklyTargetMinutes: validateWeeklyTarget(weeklyTargetMinutes) };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    return commitValue('settings', { ...getState().settings, weeklyTargetMinutes });
  }

  function updatePreferences(changes: Partial<Preferences>): ActionResult {
    return commitValue('preferences', { ...getState().preferences, ...changes });
  }

  function deleteAllData(): ActionResult {
    const emptyState: StoreState = {
      ...EMPTY_DATA,
      selectedWeekStart: null,
      toast: { kind: 'success', message: 'All data deleted' },
    };
    return commitChanges(emptyState, () => storage.clearAll());
  }

  return { setWeeklyTarget, updatePreferences, deleteAllData };
}
