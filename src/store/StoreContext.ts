import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/services/useRequiredContext';
import type { AppStore, StoreActions } from '@/store/createAppStore';
import type { StoreState } from '@/store/storeTypes';

export const StoreContext = createContext<AppStore | null>(null);

/** `selector` must return a value that the state holds: a new array or object renders forever. */
export function useStoreState<Value>(selector: (state: StoreState) => Value): Value {
  return useStore(useRequiredContext(StoreContext, 'StoreContext'), selector);
}

/** For an event handler that reads the state. Unlike `useStoreState`, it causes no render. */
export function useStateGetter(): () => StoreState {
  return useRequiredContext(StoreContext, 'StoreContext').getState;
}

export function useActions(): StoreActions {
  return useRequiredContext(StoreContext, 'StoreContext').actions;
}
