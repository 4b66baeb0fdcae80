import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { Button } from '@/components/ui/Button';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import type { Note } from '@/domain/note';
import { CourseFilterChips } from '@/modules/notes/components/CourseFilterChips';
import { NoteDraftBanner } from '@/modules/notes/components/NoteDraftBanner';
import { NoteListItem } from '@/modules/notes/components/NoteListItem';
import { NotesHeader } from '@/modules/notes/components/NotesHeader';
import { useNoteSearch } from '@/modules/notes/hooks/useNoteSearch';
import { useCurrentDate } from '@/services/clock';
import { SPACING } from '@/theme/tokens';

export function SearchableNoteList({ notes }: { notes: readonly Note[] }): ReactNode {
  const today = useCurrentDate();
  const { query, setQuery, filterCourses, selectedCourseId, selectCourse, terms, matchingNotes } =
    useNoteSearch(notes);

  function handleClearFilters(): void {
    setQuery('');
    selectCourse(null);
  }

  return (
    <>
      <NotesHeader
        visibleCount={matchingNotes.length}
        totalCount={notes.length}
        courseId={selectedCourseId ?? undefined}
      />
      <ScreenToolbar>
        <SearchField
          accessibleName="Search notes"
          placeholder="Search titles and summaries"
          value={query}
          onChange={setQuery}
        />
      </ScreenToolbar>
      <ScreenList
        data={matchingNotes}
        scrollResetKey={query}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <NoteListItem note={item} today={today} terms={terms} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <NoteDraftBanner />
            <CourseFilterChips
              courses={filterCourses}
              selectedCourseId={selectedCourseId}
              onSelect={selectCourse}
            />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching notes"
            message="Try fewer words or another course."
          >
            <Button label="Show all notes" variant="tinted" onPress={handleClearFilters} />
          </EmptyState>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
