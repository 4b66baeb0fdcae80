import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { normalizeNote } from '@/domain/note';
import { NoteDraftGate } from '@/modules/notes/components/NoteDraftGate';
import { NoteForm } from '@/modules/notes/components/NoteForm';
import { useRouteNote } from '@/modules/notes/hooks/useRouteNote';

export function EditNoteScreen(): ReactNode {
  const note = useRouteNote();
  if (!note) {
    return <NotFoundScreen subject="Note" />;
  }
  return (
    <NoteDraftGate>
      <NoteForm existingNoteId={note.id} defaultValues={normalizeNote(note)} />
    </NoteDraftGate>
  );
}
