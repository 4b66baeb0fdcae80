import type { Note, NoteInput } from '@/domain/note';
import { isCalendarDate } from '@/lib/calendarDate';
import { isTimestamp, type Timestamp } from '@/lib/timestamp';
import { isNonEmptyString, isObject } from '@/lib/typeGuards';

export type NoteDraft = {
  /** The ID of the note that saving creates or replaces. */
  noteId: string;
  /** The note's `updatedAt` when editing began; null for a new note. */
  baseUpdatedAt: Timestamp | null;
  /** Unvalidated form values. `courseId` may be empty or name a deleted course. */
  input: NoteInput;
};

/** Detects a draft whose note was written but whose own key was not yet removed. */
export function isDraftSaved(draft: NoteDraft, notes: readonly Note[]): boolean {
  return notes.some((note) => note.id === draft.noteId && note.updatedAt !== draft.baseUpdatedAt);
}

export function isNoteDraft(value: unknown): value is NoteDraft {
  return (
    isObject(value) &&
    isNonEmptyString(value.noteId) &&
    (value.baseUpdatedAt === null || isTimestamp(value.baseUpdatedAt)) &&
    isObject(value.input) &&
    typeof value.input.courseId === 'string' &&
    isCalendarDate(value.input.classDate) &&
    typeof value.input.title === 'string' &&
    typeof value.input.summary === 'string'
  );
}
