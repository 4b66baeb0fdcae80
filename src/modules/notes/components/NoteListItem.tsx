import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { CourseTag } from '@/components/course/CourseTag';
import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { PressableCard } from '@/components/ui/PressableCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Note } from '@/domain/note';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/dateFormat';
import { HighlightedText } from '@/modules/notes/components/HighlightedText';
import { createNotePreview } from '@/modules/notes/model/createNotePreview';
import { useCourse } from '@/store/selectorHooks';

type NoteListItemProps = { note: Note; today: CalendarDate; terms?: readonly string[] };

export const NoteListItem = memo(function NoteListItem({
  note,
  today,
  terms = [],
}: NoteListItemProps): ReactNode {
  const course = useCourse(note.courseId);
  const dateText = formatShortDate(note.classDate, today);
  return (
    <PressableCard
      gap="sm"
      accessibleNameParts={[note.title, course?.code, dateText]}
      onPress={() => router.navigate(ROUTES.note(note.id))}
    >
      <Row isJustified canWrap>
        <CourseTag course={course} />
        <Text variant="small" color="muted">
          {dateText}
        </Text>
      </Row>
      <Column gap="xxs">
        <HighlightedText variant="bodyStrong" numberOfLines={2} text={note.title} terms={terms} />
        {note.summary !== '' && (
          <HighlightedText
            variant="small"
            color="muted"
            numberOfLines={2}
            text={createNotePreview(note.summary, terms)}
            terms={terms}
          />
        )}
      </Column>
    </PressableCard>
  );
});
