import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { isActiveCourse, type Course } from '@/domain/course';
import { NoteListItem } from '@/modules/notes/components/NoteListItem';
import { listCourseNotes } from '@/modules/notes/model/noteOrder';
import { useCurrentDate } from '@/services/clock';
import { useStoreState } from '@/store/StoreContext';

const LATEST_NOTE_COUNT = 3;

export const LatestNotesSection = memo(function LatestNotesSection({
  course,
}: {
  course: Course;
}): ReactNode {
  const notes = useStoreState((state) => state.notes);
  const today = useCurrentDate();
  const courseNotes = listCourseNotes(notes, course.id);
  return (
    <Column>
      <SectionHeader title="Latest notes">
        {courseNotes.length > LATEST_NOTE_COUNT && (
          <TextButton
            label={`Show all ${courseNotes.length}`}
            onPress={() => router.navigate(ROUTES.courseNotes(course.id))}
          />
        )}
        {isActiveCourse(course) && (
          <TextButton
            label="+ Note"
            accessibleName="Add note"
            onPress={() => router.navigate(ROUTES.newNote({ courseId: course.id }))}
          />
        )}
      </SectionHeader>
      <Column gap="md">
        {courseNotes.length === 0 && (
          <ListCard>
            <ListRow
              icon="document-text"
              tone="muted"
              title="No notes yet"
              subtitle="Write down what you learn in class"
            />
          </ListCard>
        )}
        {courseNotes.slice(0, LATEST_NOTE_COUNT).map((note) => (
          <NoteListItem key={note.id} note={note} today={today} />
        ))}
      </Column>
    </Column>
  );
});
