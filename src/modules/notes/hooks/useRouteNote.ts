import { useLocalSearchParams } from 'expo-router';

import type { Note } from '@/domain/note';
import { findById } from '@/lib/records';
import { useStoreState } from '@/store/StoreContext';

/** Returns the note that the route's `noteId` parameter names. */
export function useRouteNote(): Note | undefined {
  const { noteId } = useLocalSearchParams<{ noteId: string }>();
  const notes = useStoreState((state) => state.notes);
  return findById(notes, noteId);
}
