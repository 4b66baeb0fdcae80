import type { StoreActions } from '@/store/createAppStore';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { freezeClock } from '@test/support/freezeClock';
import { createTestStore } from '@test/support/launchStore';
import { buildNote, buildSession, buildSlot, COURSE_ID } from '@test/support/recordBuilders';

freezeClock();

describe('a failed write', () => {
  function failSave() {
    const store = createTestStore();
    store.storage.failNextWrite();
    return { ...store, result: store.actions.setWeeklyTarget(60) };
  }

  test('returns write_failed and shows the toast', () => {
    const { result, getState } = failSave();

    expect(result).toEqual({ status: 'write_failed' });
    expect(getState().toast).toEqual({ kind: 'error', message: 'Could not save — free up space' });
  });

  test('has its toast removed by the next successful save', () => {
    const { actions, getState } = failSave();

    actions.setWeeklyTarget(60);

    expect(getState().toast).toBeNull();
  });

  test('has its toast removed by dismissToast', () => {
    const { actions, getState } = failSave();

    actions.dismissToast();

    expect(getState().toast).toBeNull();
  });
});

describe.each([
  ['deleteTopic', 'topics', 'topic', 'Topic deleted'],
  ['deleteSlot', 'slots', 'slot', 'Class deleted'],
  ['deleteNote', 'notes', 'note', 'Note deleted'],
  ['deleteSession', 'sessions', 'session', 'Session deleted'],
] as const)('%s', (name, key, recordId, message) => {
  const remainingRecords = POPULATED_DATA[key].slice(1);

  function deleteFirstRecord() {
    const store = createTestStore(POPULATED_DATA);
    store.actions[name](recordId);
    return store;
  }

  test('removes only the record', () => {
    expect(deleteFirstRecord().getData()).toEqual({ ...POPULATED_DATA, [key]: remainingRecords });
  });

  test('offers Undo', () => {
    expect(deleteFirstRecord().getState().toast).toEqual({
      kind: 'success',
      message,
      onUndo: expect.any(Function),
    });
  });

  test('Undo restores the same record at the same index', () => {
    const { getData, pressUndo } = deleteFirstRecord();

    pressUndo();

    expect(getData()).toEqual(POPULATED_DATA);
  });

  test('Undo ignores a second press', () => {
    const { getState } = deleteFirstRecord();
    const onUndo = getState().toast?.onUndo;

    onUndo?.();
    onUndo?.();

    expect(getState()).toMatchObject({ ...POPULATED_DATA, toast: null });
  });

  test('Undo is refused when the course is deleted', () => {
    const { actions, getData, getState, pressUndo } = deleteFirstRecord();
    actions.deleteCourse(COURSE_ID);
    const expectedData = getData();

    pressUndo();

    expect(getData()).toEqual(expectedData);
    expect(getState().toast).toEqual({
      kind: 'error',
      message: 'Could not undo. This course was deleted',
    });
  });

  test('Undo can be retried after a failed write', () => {
    const { storage, reloadData, pressUndo } = deleteFirstRecord();
    storage.failNextWrite();
    pressUndo();

    pressUndo();

    expect(reloadData()).toEqual(POPULATED_DATA);
  });
});

test.each([
  [
    'deleteSlot',
    'slot',
    'class',
    (actions: StoreActions) => actions.saveSlots('slot', { ...buildSlot(), days: [1] }),
  ],
  ['deleteNote', 'note', 'note', (actions: StoreActions) => actions.saveNote('note', buildNote())],
  [
    'deleteSession',
    'session',
    'session',
    (actions: StoreActions) => actions.saveSession('session', buildSession()),
  ],
] as const)('Undo of %s is refused when the ID was saved again', (name, recordId, noun, save) => {
  const { actions, getData, getState, pressUndo, reloadData } = createTestStore(POPULATED_DATA);
  actions[name](recordId);
  save(actions);
  const expectedData = getData();

  pressUndo();

  expect(reloadData()).toEqual(expectedData);
  expect(getState().toast?.message).toBe(
    `Could not undo. A newer version of this ${noun} is saved`,
  );
});
