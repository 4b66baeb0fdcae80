import type { StoreApi } from 'zustand/vanilla';

import { findFirstError } from '@/domain/validation';
import { tryWrite, writeJson } from '@/storage/jsonStorage';
import type { KeyValueStorage } from '@/storage/KeyValueStorage';
import type { StoredData } from '@/storage/storedData';
import type { ActionResult, StoreState, Toast } from '@/store/storeTypes';

export const SAVE_FAILURE_MESSAGE = 'Could not save — free up space';

export type StoreDependencies = {
  storage: KeyValueStorage;
  generateId: () => string;
};

export type ActionContext = StoreDependencies & {
  getState: () => StoreState;
  setState: (changes: Partial<StoreState>) => void;
  /** Runs `write`, then applies `changes`. If `write` throws, it shows the failure toast instead. */
  commitChanges: (changes: Partial<StoreState>, write: () => void) => ActionResult;
  /** `commitChanges` for one key. */
  commitValue: <Key extends keyof StoredData>(key: Key, value: StoredData[Key]) => ActionResult;
  /**
   * Deletes `key` if it is stored although its state is null. Loading ignores such a stale value
   * only while its record exists, so call this before removing records. Throws if the write fails.
   */
  deleteStaleKey: (key: 'timer' | 'noteDraft') => void;
  /** If `result` is saved, shows `message` with an Undo button. Returns `result`. */
  offerUndo: (result: ActionResult, message: string, undo: () => ActionResult) => ActionResult;
};

/** One shared object, so that repeated failures do not announce the visible toast again. */
const SAVE_FAILURE_TOAST: Toast = { kind: 'error', message: SAVE_FAILURE_MESSAGE };

export function createActionContext(
  { getState, setState }: StoreApi<StoreState>,
  dependencies: StoreDependencies,
): ActionContext {
  function commitChanges(changes: Partial<StoreState>, write: () => void): ActionResult {
    if (!tryWrite(write)) {
      setState({ toast: SAVE_FAILURE_TOAST });
      return { status: 'write_failed' };
    }
    setState(({ toast }) => ({ toast: toast === SAVE_FAILURE_TOAST ? null : toast, ...changes }));
    return { status: 'saved' };
  }

  function commitValue<Key extends keyof StoredData>(
    key: Key,
    value: StoredData[Key],
  ): ActionResult {
    return commitChanges({ [key]: value }, () => writeJson(dependencies.storage, key, value));
  }

  function deleteStaleKey(key: 'timer' | 'noteDraft'): void {
    if (getState()[key] === null && dependencies.storage.get(key) !== undefined) {
      dependencies.storage.delete(key);
    }
  }

  function offerUndo(
    result: ActionResult,
    message: string,
    undo: () => ActionResult,
  ): ActionResult {
    function handleUndo(): void {
      if (getState().toast?.onUndo !== handleUndo) {
        return;
      }
      setState({ toast: null });
      const undoResult = undo();
      if (undoResult.status === 'invalid') {
        const reason = findFirstError(undoResult.errors);
        setState({ toast: { kind: 'error', message: `Could not undo. ${reason}` } });
      } else if (undoResult.status === 'write_failed') {
        setState({ toast: { ...SAVE_FAILURE_TOAST, onUndo: handleUndo } });
      }
    }

    if (result.status === 'saved') {
      setState({ toast: { kind: 'success', message, onUndo: handleUndo } });
    }
    return result;
  }

  return {
    ...dependencies,
    getState,
    setState,
    commitChanges,
    commitValue,
    deleteStaleKey,
    offerUndo,
  };
}
