import { normalizeNote, validateNote, type Note, type NoteInput } from '@/domain/note';
import { isDraftSaved, type NoteDraft } from '@/domain/noteDraft';
import { hasErrors } from '@/domain/validation';
import { formatConflictMessage, validateUnusedId } from '@/domain/versionConflict';
import { findById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';
import { getCurrentTimestamp } from '@/lib/timestamp';
import { tryWrite, writeJson } from '@/storage/jsonStorage';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type NoteActions = {
  /** Creates the note, or updates it if `noteId` exists, and clears its draft. */
  saveNote: (noteId: string, input: NoteInput) => ActionResult;
  deleteNote: (noteId: string) => ActionResult;
  /** Replaces the stored draft. Rejects a draft whose note was saved after editing began. */
  saveNoteDraft: (draft: NoteDraft) => ActionResult;
  discardNoteDraft: () => ActionResult;
};

export function createNoteActions(context: ActionContext): NoteActions {
  const { storage, getState, commitChanges, commitValue, deleteStaleKey, offerUndo } = context;

  function saveNote(noteId: string, input: NoteInput): ActionResult {
    const { courses, notes, noteDraft } = getState();
    const errors = validateNote(input, courses);
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    const now = getCurrentTimestamp();
    const createdAt = findById(notes, noteId)?.createdAt ?? now;
    const note = { id: noteId, ...normalizeNote(input), createdAt, updatedAt: now };
    const nextNotes = upsertRecord(notes, note);
    if (noteDraft?.noteId !== noteId) {
      return commitValue('notes', nextNotes);
    }
    return commitChanges({ notes: nextNotes, noteDraft: null }, () => {
      writeJson(storage, 'notes', nextNotes);
      // If this fails, loading ignores the draft because its note is saved.
      tryWrite(() => writeJson(storage, 'noteDraft', null));
    });
  }

  function restoreNote(note: Note, index: number): ActionResult {
    const { courses, notes, noteDraft } = getState();
    // Saving a draft of the deleted note creates its ID again.
    const errors = { ...validateNote(note, courses), id: validateUnusedId(note.id, notes, 'note') };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    // A draft begun after the deletion would load as stale unless it is based on the restored note.
    if (noteDraft && isDraftSaved(noteDraft, [note])) {
      const result = commitValue('noteDraft', { ...noteDraft, baseUpdatedAt: note.updatedAt });
      if (result.status !== 'saved') {
        return result;
      }
    }
    return commitValue('notes', insertRecord(notes, note, index));
  }

  function deleteNote(noteId: string): ActionResult {
    const { notes } = getState();
    const note = findById(notes, noteId);
    if (!note) {
      return { status: 'not_found' };
    }
    const nextNotes = removeRecord(notes, note);
    const result = commitChanges({ notes: nextNotes }, () => {
      deleteStaleKey('noteDraft');
      writeJson(storage, 'notes', nextNotes);
    });
    return offerUndo(result, 'Note deleted', () => restoreNote(note, notes.indexOf(note)));
  }

  function saveNoteDraft(draft: NoteDraft): ActionResult {
    const { notes, noteDraft, toast } = getState();
    // A continued draft keeps `baseUpdatedAt`, so it stays valid when Undo restores its note.
    const nextDraft =
      noteDraft?.noteId === draft.noteId ? { ...noteDraft, input: draft.input } : draft;
    if (isDraftSaved(nextDraft, notes)) {
      return { status: 'invalid', errors: { noteId: formatConflictMessage('note') } };
    }
    // Keeps `toast`, because an autosave must not hide the failure of `saveNote`.
    return commitChanges({ noteDraft: nextDraft, toast }, () =>
      writeJson(storage, 'noteDraft', nextDraft),
    );
  }

  function discardNoteDraft(): ActionResult {
    return commitValue('noteDraft', null);
  }

  return { saveNote, deleteNote, saveNoteDraft, discardNoteDraft };
}
