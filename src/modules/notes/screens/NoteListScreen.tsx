import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ROUTES } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoteDraftBanner } from '@/modules/notes/components/NoteDraftBanner';
import { NotesHeader } from '@/modules/notes/components/NotesHeader';
import { SearchableNoteList } from '@/modules/notes/components/SearchableNoteList';
import { useStoreState } from '@/store/StoreContext';

export function NoteListScreen(): ReactNode {
  const notes = useStoreState((state) => state.notes);
  if (notes.length > 0) {
    return (
      <Screen>
        <SearchableNoteList notes={notes} />
      </Screen>
    );
  }
  return (
    <Screen>
      <NotesHeader visibleCount={0} totalCount={0} />
      <ScreenScrollView>
        <NoteDraftBanner />
        <EmptyState
          icon="document-text"
          title="No notes yet"
          message="After each class, write down what you learned."
        >
          <Button
            label="Write your first note"
            icon="add"
            onPress={() => router.navigate(ROUTES.newNote())}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
