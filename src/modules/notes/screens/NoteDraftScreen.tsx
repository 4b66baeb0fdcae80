import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useDefaultCourseId } from '@/components/course/useDefaultCourseId';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ROUTES } from '@/components/navigation/routes';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { Button } from '@/components/ui/Button';
import type { NoteDraft } from '@/domain/noteDraft';
import { NoteForm } from '@/modules/notes/components/NoteForm';
import { UnsavedNotePrompt } from '@/modules/notes/components/UnsavedNotePrompt';
import { getDraftTitle } from '@/modules/notes/model/getDraftTitle';
import { useCourse } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

export function NoteDraftScreen(): ReactNode {
  const [openedDraft, setOpenedDraft] = useState<NoteDraft | null>(null);
  const draft = useStoreState((state) => openedDraft ?? state.noteDraft);
  const draftCourse = useCourse(draft?.input.courseId);
  const defaultCourseId = useDefaultCourseId();
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  const courseId = draftCourse?.id ?? defaultCourseId;
  // A form opened under another screen would keep outdated text if the draft were continued there.
  if (!openedDraft && draft && courseId !== null && isFocused) {
    setOpenedDraft(draft);
  }

  if (!draft) {
    return <NotFoundScreen subject="Note" />;
  }
  if (!openedDraft || courseId === null) {
    return (
      <UnsavedNotePrompt
        message={`Add a course to finish “${getDraftTitle(draft)}”, then come back here.`}
        onDiscarded={closeScreen}
      >
        <Button label="Add course" icon="add" onPress={() => router.navigate(ROUTES.newCourse)} />
      </UnsavedNotePrompt>
    );
  }
  return (
    <NoteForm
      existingNoteId={draft.noteId}
      defaultValues={{ ...draft.input, courseId }}
      isRestoredDraft
    />
  );
}
