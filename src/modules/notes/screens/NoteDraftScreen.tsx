import { useState, type ReactNode } from 'react';

import { CourseRequiredScreen } from '@/components/course/CourseRequiredScreen';
import { useDefaultCourseId } from '@/components/course/useDefaultCourseId';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { NoteForm } from '@/modules/notes/components/NoteForm';
import { useCourse } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

export function NoteDraftScreen(): ReactNode {
  const storedDraft = useStoreState((state) => state.noteDraft);
  const [draft] = useState(storedDraft);
  const draftCourse = useCourse(draft?.input.courseId);
  const defaultCourseId = useDefaultCourseId();
  const courseId = draftCourse?.id ?? defaultCourseId;
  if (!draft) {
    return <NotFoundScreen subject="Note" />;
  }
  if (courseId === null) {
    return <CourseRequiredScreen subject="note" />;
  }
  return (
    <NoteForm
      existingNoteId={draft.noteId}
      defaultValues={{ ...draft.input, courseId }}
      isRestoredDraft
    />
  );
}
