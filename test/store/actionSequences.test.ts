import { deepStrictEqual } from 'node:assert';

import fc from 'fast-check';

import { MS_PER_MINUTE } from '@/lib/duration';
import type { StoreActions } from '@/store/createAppStore';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { ARGUMENT_ARBITRARIES } from '@test/store/actionArbitraries';
import { findRuleViolations } from '@test/store/findRuleViolations';
import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore, launchStore, type TestStore } from '@test/support/launchStore';

type Command = { name: keyof StoreActions | 'undo' | 'relaunch'; args: unknown[] };

function createCommandArbitrary(name: string, args: fc.Arbitrary<unknown[]>, weight: number) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name as Command['name']), args }) };
}

const commandArbitrary = fc.oneof(
  createCommandArbitrary('undo', fc.tuple(), 30),
  createCommandArbitrary('relaunch', fc.tuple(), 5),
  // deleteAllData is rare, because few actions succeed on empty data.
  ...Object.entries(ARGUMENT_ARBITRARIES).map(([name, args]) =>
    createCommandArbitrary(name, args, name === 'deleteAllData' ? 1 : 5),
  ),
);

const writeFailureArbitrary = fc.record({
  method: fc.constantFrom('failNextWrite', 'failAllWrites'),
  successCount: fc.constantFrom(0, 1, 1, 2, 3, 4, 5, 6),
});

const stepArbitrary = fc.record({
  command: commandArbitrary,
  writeFailure: fc.option(writeFailureArbitrary, { freq: 2 }),
  clockOffsetMinutes: fc.constantFrom(0, 0, 5, 600, -600),
});

const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' });

/** Returns the store for the next command, which is a new one after a relaunch. */
function runCommand(store: TestStore, { name, args }: Command) {
  if (name === 'relaunch') {
    return launchStore(store.storage, `launch-${Date.now()}`);
  }
  if (name === 'undo') {
    store.getState().toast?.onUndo?.();
  } else {
    Reflect.apply(store.actions[name], undefined, args);
  }
  return store;
}

/** Runs after every step, so it uses `node:assert`, which is much faster than `toEqual`. */
function expectConsistentData(store: TestStore, maxDate: string) {
  const data = store.getData();
  deepStrictEqual(findRuleViolations(data, maxDate), []);
  deepStrictEqual(store.reloadData(), data);
}

freezeClock();

test('ARGUMENT_ARBITRARIES has an entry for every action', () => {
  expect(Object.keys(ARGUMENT_ARBITRARIES).sort()).toEqual(
    Object.keys(createTestStore().actions).sort(),
  );
});

test('random actions with random write failures keep every rule and reload to the same data', () => {
  const property = fc.property(sequenceArbitrary, (steps) => {
    jest.setSystemTime(new Date(NOW));
    let store = createTestStore(POPULATED_DATA);
    let maxTimeMs = Date.now();

    for (const { command, writeFailure, clockOffsetMinutes } of steps) {
      // The extra millisecond gives each step a distinct timestamp, as on a device.
      jest.setSystemTime(Date.now() + clockOffsetMinutes * MS_PER_MINUTE + 1);
      maxTimeMs = Math.max(maxTimeMs, Date.now());
      if (writeFailure) {
        store.storage[writeFailure.method](writeFailure.successCount);
      }

      store = runCommand(store, command);
      store.storage.allowWrites();

      const maxDate = new Date(maxTimeMs).toISOString().slice(0, 10);
      expectConsistentData(store, maxDate);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
