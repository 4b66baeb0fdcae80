import type { ReactNode } from 'react';

import { useRouteCourse } from '@/components/course/useRouteCourse';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackHeader } from '@/components/navigation/StackHeader';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoteListItem } from '@/modules/notes/components/NoteListItem';
import { listCourseNotes } from '@/modules/notes/model/noteOrder';
import { useCurrentDate } from '@/services/clock';
import { useStoreState } from '@/store/StoreContext';

export function CourseNoteListScreen(): ReactNode {
  const course = useRouteCourse();
  const notes = useStoreState((state) => state.notes);
  const today = useCurrentDate();
  if (!course) {
    return <NotFoundScreen subject="Course" />;
  }
  return (
    <Screen tone={course.color}>
      <StackHeader title={`${course.code} notes`} />
      <ScreenList
        data={listCourseNotes(notes, course.id)}
        keyExtractor={(note) => note.id}
        renderItem={({ item }) => <NoteListItem note={item} today={today} />}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={
          <EmptyState
            icon="document-text"
            title="No notes yet"
            message="Go back to the course to write one."
          />
        }
      />
    </Screen>
  );
}
