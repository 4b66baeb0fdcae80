import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { getCourseLabel, getCourseTone } from '@/components/course/courseLabel';
import { ROUTES } from '@/components/navigation/routes';
import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { PressableRow } from '@/components/ui/PressableRow';
import { Text } from '@/components/ui/Text';
import type { StudySession } from '@/domain/studySession';
import { getWeekday } from '@/lib/calendarDate';
import { formatDuration } from '@/lib/duration';
import { formatShortWeekday } from '@/lib/weekday';
import { useCourse } from '@/store/selectorHooks';

type SessionRowProps = RowPosition & { session: StudySession };

export const SessionRow = memo(function SessionRow({
  session,
  ...position
}: SessionRowProps): ReactNode {
  const course = useCourse(session.courseId);
  const dayText = formatShortWeekday(getWeekday(session.date));
  const durationText = formatDuration(session.minutes);
  return (
    <CardRow {...position}>
      <PressableRow
        icon="book"
        tone={getCourseTone(course)}
        title={getCourseLabel(course)}
        subtitle={session.note === '' ? dayText : `${dayText} · ${session.note}`}
        accessibleValue={durationText}
        onPress={() => router.navigate(ROUTES.editSession(session.id))}
      >
        <Text variant="label">{durationText}</Text>
      </PressableRow>
    </CardRow>
  );
});
