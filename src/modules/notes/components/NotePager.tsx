import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Note } from '@/domain/note';
import { getNoteSequence } from '@/modules/notes/model/noteOrder';
import { useStoreState } from '@/store/StoreContext';

/** Replaces the route's parameter, so that Back leaves Note View in one step. */
function createOpenHandler(note: Note | undefined): (() => void) | undefined {
  return note && (() => router.setParams({ noteId: note.id }));
}

export function NotePager({ note }: { note: Note }): ReactNode {
  const notes = useStoreState((state) => state.notes);
  const { noteNumber, noteCount, previousNote, nextNote } = getNoteSequence(notes, note);
  if (noteCount === 1) {
    return null;
  }
  return (
    <ScreenFooter>
      <Row isJustified>
        <IconButton
          accessibleName="Previous note"
          icon="arrow-back"
          variant="tinted"
          onPress={createOpenHandler(previousNote)}
        />
        <Text variant="label" color="muted" isTabular isCentered>
          Note {noteNumber} of {noteCount}
        </Text>
        <IconButton
          accessibleName="Next note"
          icon="arrow-forward"
          variant="tinted"
          onPress={createOpenHandler(nextNote)}
        />
      </Row>
    </ScreenFooter>
  );
}
