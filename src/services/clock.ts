import { useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { getCurrentDate, type CalendarDate } from '@/lib/calendarDate';
import { getCurrentTime, type ClockTime } from '@/lib/clockTime';
import { MS_PER_MINUTE } from '@/lib/duration';

/**
 * Calls `onTick` at each multiple of `intervalMs` and on return to the foreground. No timeout runs
 * in the background. Returns the function that unsubscribes.
 */
export function subscribeToClock(intervalMs: number, onTick: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    timeoutId = setTimeout(handleTick, intervalMs - (Date.now() % intervalMs));
    onTick();
  }

  function handleAppState(status: AppStateStatus): void {
    clearTimeout(timeoutId);
    if (status !== 'background') {
      handleTick();
    }
  }

  handleAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', handleAppState);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

function subscribeToMinutes(onTick: () => void): () => void {
  return subscribeToClock(MS_PER_MINUTE, onTick);
}

/** Renders again only when the date changes. */
export function useCurrentDate(): CalendarDate {
  return useSyncExternalStore(subscribeToMinutes, getCurrentDate);
}

/** Renders again once a minute. */
export function useCurrentTime(): ClockTime {
  return useSyncExternalStore(subscribeToMinutes, getCurrentTime);
}
