import { setTimeZone } from '@test/support/setTimeZone';

/** A Tuesday. */
export const NOW = '2026-03-10T10:00:00.000Z';

/** Starts each test of the calling file at `NOW`, in UTC, with fake timers. */
export function freezeClock() {
  beforeEach(() => {
    setTimeZone('UTC');
    jest.useFakeTimers({ now: new Date(NOW) });
  });

  afterEach(() => {
    jest.useRealTimers();
  });
}
