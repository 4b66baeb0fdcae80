import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ROUTES } from '@/components/navigation/routes';
import { StackHeader } from '@/components/navigation/StackHeader';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { DetailTitle } from '@/components/ui/DetailTitle';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { formatLongDate } from '@/lib/dateFormat';
import { NotePager } from '@/modules/notes/components/NotePager';
import { useRouteNote } from '@/modules/notes/hooks/useRouteNote';
import { useCurrentDate } from '@/services/clock';
import { useCourse } from '@/store/selectorHooks';
import { useActions } from '@/store/StoreContext';

export function NoteViewScreen(): ReactNode {
  const note = useRouteNote();
  const course = useCourse(note?.courseId);
  const today = useCurrentDate();
  const { deleteNote } = useActions();
  const closeScreen = useCloseScreen();

  function handleDelete(noteId: string): void {
    if (deleteNote(noteId).status === 'saved') {
      closeScreen();
    }
  }

  if (!note || !course) {
    return <NotFoundScreen subject="Note" />;
  }
  return (
    <Screen tone={course.color}>
      <StackHeader>
        <IconButton
          accessibleName="Edit"
          icon="create-outline"
          onPress={() => router.navigate(ROUTES.editNote(note.id))}
        />
        <IconButton
          accessibleName="Delete"
          icon="trash-outline"
          tone="danger"
          onPress={() => handleDelete(note.id)}
        />
      </StackHeader>
      {/* The key makes each note open at its top. */}
      <ScreenScrollView key={note.id}>
        <Column gap="xxs">
          <Text variant="label" color={course.color} numberOfLines={1}>
            {course.code} · {course.name}
          </Text>
          <DetailTitle title={note.title} />
          <Text variant="small" color="muted">
            {formatLongDate(note.classDate, today)}
          </Text>
        </Column>
        <Card>
          {note.summary === '' ? (
            <Text color="muted">No summary yet. Edit the note to add one.</Text>
          ) : (
            <Text selectable>{note.summary}</Text>
          )}
        </Card>
      </ScreenScrollView>
      <NotePager note={note} />
    </Screen>
  );
}
