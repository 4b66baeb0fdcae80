import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/ui/Button';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { Column } from '@/components/ui/Column';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { formatCount, formatInteger } from '@/lib/numberFormat';
import { CourseFilterChips } from '@/modules/notes/components/CourseFilterChips';
import { NoteDraftBanner } from '@/modules/notes/components/NoteDraftBanner';
import { NoteListItem } from '@/modules/notes/components/NoteListItem';
import { useNoteSearch } from '@/modules/notes/hooks/useNoteSearch';
import { useCurrentDate } from '@/services/clock';
import { useStoreState } from '@/store/StoreContext';
import { SPACING } from '@/theme/tokens';

export function NoteListScreen(): ReactNode {
  const notes = useStoreState((state) => state.notes);
  const today = useCurrentDate();
  const { query, setQuery, filterCourses, selectedCourseId, selectCourse, terms, matchingNotes } =
    useNoteSearch(notes);

  const hasNotes = notes.length > 0;
  const totalText = formatCount(notes.length, 'note');
  const isFiltered = matchingNotes.length < notes.length;

  function handleAddNote(): void {
    router.navigate(ROUTES.newNote({ courseId: selectedCourseId ?? undefined }));
  }

  function handleClearFilters(): void {
    setQuery('');
    selectCourse(null);
  }

  const emptyState = hasNotes ? (
    <EmptyState
      icon="search"
      title="No matching notes"
      message="Try fewer words, or look in every course."
    >
      <Button label="Show all notes" variant="tinted" onPress={handleClearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="document-text"
      title="No notes yet"
      message="After each class, write down what you learned."
    >
      <Button label="Write your first note" icon="add" onPress={handleAddNote} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader
        title="Notes"
        subtitle={isFiltered ? `${formatInteger(matchingNotes.length)} of ${totalText}` : totalText}
      >
        <IconButton accessibleName="Add note" icon="add" variant="filled" onPress={handleAddNote} />
      </TabHeader>
      {(hasNotes || query !== '') && (
        <ScreenToolbar>
          <SearchField
            accessibleName="Search notes"
            placeholder="Search titles and summaries"
            value={query}
            onChange={setQuery}
          />
        </ScreenToolbar>
      )}
      <ScreenList
        data={matchingNotes}
        scrollResetKey={query}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <NoteListItem note={item} today={today} terms={terms} />}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            <NoteDraftBanner />
            {hasNotes && (
              <CourseFilterChips
                courses={filterCourses}
                selectedCourseId={selectedCourseId}
                onSelect={selectCourse}
              />
            )}
          </Column>
        }
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
