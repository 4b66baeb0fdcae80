import type { Note } from '@/domain/note';
import { compareStrings } from '@/lib/arrays';

/** Orders by `classDate`, then `createdAt`, newest first. */
export function sortNotes(notes: readonly Note[]): Note[] {
  return [...notes].sort(
    (first, second) =>
      compareStrings(second.classDate, first.classDate) ||
      compareStrings(second.createdAt, first.createdAt),
  );
}

export function listCourseNotes(notes: readonly Note[], courseId: string): Note[] {
  return sortNotes(notes.filter((note) => note.courseId === courseId));
}

type NoteSequence = {
  /** Counted from 1 at the course's oldest note. */
  noteNumber: number;
  noteCount: number;
  previousNote: Note | undefined;
  nextNote: Note | undefined;
};

/** Locates `note` among the notes of its course, from oldest to newest. */
export function getNoteSequence(notes: readonly Note[], note: Note): NoteSequence {
  const courseNotes = listCourseNotes(notes, note.courseId).reverse();
  const index = courseNotes.indexOf(note);
  return {
    noteNumber: index + 1,
    noteCount: courseNotes.length,
    previousNote: courseNotes[index - 1],
    nextNote: courseNotes[index + 1],
  };
}
