import { normalizeNote, validateNote, type Note, type NoteInput } from '@/domain/note';
import type { NoteDraft } from '@/domain/noteDraft';
import { hasErrors } from '@/domain/validation';
import { findById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';
import { getCurrentTimestamp } from '@/lib/timestamp';
import { tryWrite, writeJson } from '@/storage/jsonStorage';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type NoteActions = {
  /** Creates the note, or updates it if `noteId` exists, and clears its draft. */
  saveNote: (noteId: string, input: NoteInput) => ActionResult;
  deleteNote: (noteId: string) => ActionResult;
  saveNoteDraft: (draft: NoteDraft) => ActionResult;
  discardNoteDraft: () => ActionResult;
};

export function createNoteActions(context: ActionContext): NoteActions {
  const { storage, getState, commitChanges, commitValue, offerUndo } = context;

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
    const { courses, notes } = getState();
    const errors = validateNote(note, courses);
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    // Saving a draft of the deleted note creates its ID again.
    if (findById(notes, note.id)) {
      return { status: 'invalid', errors: { id: 'A newer version of this note is saved' } };
    }
    return commitValue('notes', insertRecord(notes, note, index));
  }

  function deleteNote(noteId: string): ActionResult {
    const { notes, noteDraft } = getState();
    const note = findById(notes, noteId);
    if (!note) {
      return { status: 'not_found' };
    }
    const nextNotes = removeRecord(notes, note);
    const result = commitChanges({ notes: nextNotes }, () => {
      // Overwrites any draft that `saveNote` failed to remove, which would otherwise load again.
      writeJson(storage, 'noteDraft', noteDraft);
      writeJson(storage, 'notes', nextNotes);
    });
    return offerUndo(result, 'Note deleted', () => restoreNote(note, notes.indexOf(note)));
  }

  function saveNoteDraft(draft: NoteDraft): ActionResult {
    return commitValue('noteDraft', draft);
  }

  function discardNoteDraft(): ActionResult {
    return commitValue('noteDraft', null);
  }

  return { saveNote, deleteNote, saveNoteDraft, discardNoteDraft };
}
