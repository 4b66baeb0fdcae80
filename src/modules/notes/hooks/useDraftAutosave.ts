import { useEffect, useRef } from 'react';

import type { NoteDraft } from '@/domain/noteDraft';
import { useActions } from '@/store/StoreContext';

/** Stores `draft` at each change while `isDirty`, and removes it when the edits are reverted. */
export function useDraftAutosave(draft: NoteDraft, isDirty: boolean): void {
  const { saveNoteDraft, discardNoteDraft } = useActions();
  const hasStoredDraftRef = useRef(false);
  const { noteId, baseUpdatedAt } = draft;
  const { courseId, classDate, title, summary } = draft.input;

  useEffect(() => {
    if (isDirty) {
      saveNoteDraft({ noteId, baseUpdatedAt, input: { courseId, classDate, title, summary } });
    } else if (hasStoredDraftRef.current) {
      discardNoteDraft();
    }
    hasStoredDraftRef.current = isDirty;
  }, [
    isDirty,
    noteId,
    baseUpdatedAt,
    courseId,
    classDate,
    title,
    summary,
    saveNoteDraft,
    discardNoteDraft,
  ]);
}
