import type { Note } from '@/domain/note';
import { containsAllTerms, foldText } from '@/lib/textSearch';

/** Notes are immutable, so an entry stays valid for as long as its note object exists. */
const foldedTextCache = new WeakMap<Note, string>();

function getFoldedText(note: Note): string {
  let foldedText = foldedTextCache.get(note);
  if (foldedText === undefined) {
    foldedText = foldText(`${note.title}\n${note.summary}`);
    foldedTextCache.set(note, foldedText);
  }
  return foldedText;
}

/** Returns the notes that have each of `terms` in their title or summary. */
export function searchNotes(notes: readonly Note[], terms: readonly string[]): readonly Note[] {
  return terms.length === 0
    ? notes
    : notes.filter((note) => containsAllTerms(getFoldedText(note), terms));
}
