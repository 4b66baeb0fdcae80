import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import type { StoreActions } from '@/store/createAppStore';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { ACTION_SCENARIOS, type ActionScenario } from '@test/store/actionScenarios';
import { freezeClock } from '@test/support/freezeClock';
import { createTestStore, type TestStore } from '@test/support/launchStore';

/** One call of an action, or of its Undo. */
type Operation = {
  title: string;
  keys: string[];
  commitIndex: number;
  hasUndo: boolean;
  createStore: () => TestStore;
  run: (store: TestStore) => void;
};

function createActionOperation(name: keyof StoreActions, scenario: ActionScenario): Operation {
  const { variant, data = POPULATED_DATA, args, keys, commitIndex = 0, undoKeys } = scenario;
  return {
    title: variant ? `${name} (${variant})` : name,
    keys,
    commitIndex,
    hasUndo: undoKeys !== undefined,
    createStore: () => createTestStore(data),
    run: ({ actions }) => Reflect.apply(actions[name], undefined, args),
  };
}

function createUndoOperation(action: Operation, keys: string[]): Operation {
  return {
    title: `Undo of ${action.title}`,
    keys,
    commitIndex: 0,
    hasUndo: false,
    createStore: () => runOperation(action),
    run: (store) => store.pressUndo(),
  };
}

function listOperations() {
  return Object.entries(ACTION_SCENARIOS).flatMap(([name, scenarios]) =>
    scenarios.flatMap((scenario) => {
      const action = createActionOperation(name as keyof StoreActions, scenario);
      return scenario.undoKeys
        ? [action, createUndoOperation(action, scenario.undoKeys)]
        : [action];
    }),
  );
}

function runOperation({ createStore, run }: Operation) {
  const store = createStore();
  run(store);
  return store;
}

freezeClock();

test('ACTION_SCENARIOS has a scenario for every action', () => {
  const coveredNames = Object.entries(ACTION_SCENARIOS)
    .filter(([, scenarios]) => scenarios.length > 0)
    .map(([name]) => name);

  expect(coveredNames.sort()).toEqual(Object.keys(createTestStore().actions).sort());
});

describe.each(listOperations())('$title', (operation) => {
  const { keys, commitIndex, hasUndo, createStore, run } = operation;

  function getExpectedData(isCommitted: boolean) {
    return (isCommitted ? runOperation(operation) : createStore()).getData();
  }

  test(`writes [${keys.join(', ')}]`, () => {
    const store = createStore();
    const previousWriteCount = store.storage.writtenKeys.length;

    run(store);

    expect(store.storage.writtenKeys.slice(previousWriteCount)).toEqual(keys);
  });

  test('changes the data if and only if it writes', () => {
    const hasChanged =
      JSON.stringify(getExpectedData(true)) !== JSON.stringify(getExpectedData(false));

    expect(hasChanged).toBe(keys.length > 0);
  });

  test('offers Undo if and only if its scenario has undoKeys', () => {
    expect(runOperation(operation).getState().toast?.onUndo !== undefined).toBe(hasUndo);
  });

  for (const [writeIndex, key] of keys.entries()) {
    test(`is atomic when write ${writeIndex} (${key}) fails`, () => {
      const isCommitted = writeIndex > commitIndex;
      const store = createStore();
      store.storage.failNextWrite(writeIndex);

      run(store);

      const hasFailureToast = store.getState().toast?.message === SAVE_FAILURE_MESSAGE;
      expect(store.getData()).toEqual(getExpectedData(isCommitted));
      expect(store.reloadData()).toEqual(store.getData());
      expect(hasFailureToast).toBe(!isCommitted);
    });

    test(`is atomic when the app is killed after write ${writeIndex} (${key})`, () => {
      const store = createStore();
      store.storage.failAllWrites(writeIndex + 1);

      run(store);

      expect(store.reloadData()).toEqual(getExpectedData(writeIndex >= commitIndex));
    });
  }
});
