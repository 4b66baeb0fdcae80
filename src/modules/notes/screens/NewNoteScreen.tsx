import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseRequiredScreen } from '@/components/course/CourseRequiredScreen';
import { useDefaultCourseId } from '@/components/course/useDefaultCourseId';
import { isCalendarDate } from '@/lib/calendarDate';
import { NoteDraftGate } from '@/modules/notes/components/NoteDraftGate';
import { NoteForm } from '@/modules/notes/components/NoteForm';
import { useCurrentDate } from '@/services/clock';

export function NewNoteScreen(): ReactNode {
  const params = useLocalSearchParams<{ classDate?: string }>();
  const courseId = useDefaultCourseId();
  const today = useCurrentDate();
  if (courseId === null) {
    return <CourseRequiredScreen subject="note" />;
  }
  const classDate = isCalendarDate(params.classDate) ? params.classDate : today;
  return (
    <NoteDraftGate>
      <NoteForm defaultValues={{ courseId, classDate, title: '', summary: '' }} />
    </NoteDraftGate>
  );
}
