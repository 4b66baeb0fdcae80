import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredData } from '@/storage/storedData';
import { createCourseActions, type CourseActions } from '@/store/actions/createCourseActions';
import { createNoteActions, type NoteActions } from '@/store/actions/createNoteActions';
import { createSessionActions, type SessionActions } from '@/store/actions/createSessionActions';
import { createSettingsActions, type SettingsActions } from '@/store/actions/createSettingsActions';
import { createSlotActions, type SlotActions } from '@/store/actions/createSlotActions';
import { createTimerActions, type TimerActions } from '@/store/actions/createTimerActions';
import { createTopicActions, type TopicActions } from '@/store/actions/createTopicActions';
import { createActionContext, type StoreDependencies } from '@/store/createActionContext';
import type { StoreState } from '@/store/storeTypes';

export type StoreActions = CourseActions &
  TopicActions &
  SlotActions &
  NoteActions &
  SessionActions &
  TimerActions &
  SettingsActions & { dismissToast: () => void };

export type AppStore = StoreApi<StoreState> & { actions: StoreActions };

export function createAppStore(data: StoredData, dependencies: StoreDependencies): AppStore {
  const store = createStore<StoreState>(() => ({ ...data, toast: null, selectedWeekStart: null }));
  const context = createActionContext(store, dependencies);
  return {
    ...store,
    actions: {
      ...createCourseActions(context),
      ...createTopicActions(context),
      ...createSlotActions(context),
      ...createNoteActions(context),
      ...createSessionActions(context),
      ...createTimerActions(context),
      ...createSettingsActions(context),
      dismissToast: () => store.setState({ toast: null }),
    },
  };
}
