import { renderHook } from '@testing-library/react-native';

import { subscribeToClock, useCurrentDate, useCurrentTime } from '@/services/clock';
import { advanceClock, setAppState } from '@test/support/interactions';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-15T23:58:30') });
});

test('changes the time at the start of the next minute', async () => {
  const { result } = renderHook(useCurrentTime);
  await advanceClock(30_000);
  expect(result.current).toBe('23:59');
});

test('changes the date at midnight', async () => {
  const { result } = renderHook(useCurrentDate);
  await advanceClock(90_000);
  expect(result.current).toBe('2026-03-16');
});

test('does not render again while the date is unchanged', async () => {
  const useObservedDate = jest.fn(useCurrentDate);
  renderHook(useObservedDate);
  await advanceClock(60_000);
  expect(useObservedDate).toHaveBeenCalledTimes(1);
});

test('does not tick in the background', async () => {
  const { result } = renderHook(useCurrentTime);
  await setAppState('background');
  await advanceClock(120_000);
  expect(result.current).toBe('23:58');
});

test('updates on return to the foreground', async () => {
  const { result } = renderHook(useCurrentDate);
  await setAppState('background');
  await advanceClock(120_000);
  await setAppState('active');
  expect(result.current).toBe('2026-03-16');
});

test('does not call onTick after unsubscribing', async () => {
  const onTick = jest.fn();
  const unsubscribe = subscribeToClock(1000, onTick);
  unsubscribe();
  onTick.mockClear();
  await advanceClock(5000);
  await setAppState('active');
  expect(onTick).not.toHaveBeenCalled();
});
