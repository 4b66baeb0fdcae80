import { useDeferredValue, useMemo, useState } from 'react';

import { sortCourses, type Course } from '@/domain/course';
import type { Note } from '@/domain/note';
import { findById } from '@/lib/records';
import { parseSearchTerms } from '@/lib/textSearch';
import { sortNotes } from '@/modules/notes/model/noteOrder';
import { searchNotes } from '@/modules/notes/model/searchNotes';
import { useStoreState } from '@/store/StoreContext';

type NoteSearch = {
  query: string;
  setQuery: (query: string) => void;
  /** The courses that have notes. */
  filterCourses: readonly Course[];
  /** Null shows every course. */
  selectedCourseId: string | null;
  selectCourse: (courseId: string | null) => void;
  terms: readonly string[];
  matchingNotes: readonly Note[];
};

export function useNoteSearch(notes: readonly Note[]): NoteSearch {
  const courses = useStoreState((state) => state.courses);
  const [query, setQuery] = useState('');
  const [selectedCourseId, selectCourse] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query);

  const filterCourses = useMemo(() => {
    const courseIds = new Set(notes.map((note) => note.courseId));
    return sortCourses(courses.filter((course) => courseIds.has(course.id)));
  }, [courses, notes]);
  // A course that loses its last note has no chip, so the filter is cleared.
  if (selectedCourseId !== null && !findById(filterCourses, selectedCourseId)) {
    selectCourse(null);
  }

  const sortedNotes = useMemo(() => sortNotes(notes), [notes]);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const matchingNotes = useMemo(() => {
    const courseNotes =
      selectedCourseId === null
        ? sortedNotes
        : sortedNotes.filter((note) => note.courseId === selectedCourseId);
    return searchNotes(courseNotes, terms);
  }, [sortedNotes, selectedCourseId, terms]);

  return { query, setQuery, filterCourses, selectedCourseId, selectCourse, terms, matchingNotes };
}
