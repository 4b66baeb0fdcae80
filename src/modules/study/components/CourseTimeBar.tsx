import type { ReactNode } from 'react';

import { getCourseLabel, getCourseTone } from '@/components/course/courseLabel';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { calculatePercent } from '@/lib/calculatePercent';
import { formatDuration } from '@/lib/duration';
import type { CourseTotal } from '@/modules/study/model/sessionTotals';
import { useCourse } from '@/store/selectorHooks';

export function CourseTimeBar({
  courseId,
  minutes,
  maxMinutes,
}: CourseTotal & { maxMinutes: number }): ReactNode {
  const course = useCourse(courseId);
  const label = getCourseLabel(course);
  const durationText = formatDuration(minutes);
  return (
    <Column accessible role="img" aria-label={`${label}, ${durationText}`} gap="xs">
      <Row isJustified canWrap>
        <Text variant="label">{label}</Text>
        <Text variant="small" color="muted">
          {durationText}
        </Text>
      </Row>
      <ProgressBar
        accessibleName={label}
        percent={calculatePercent(minutes, maxMinutes)}
        tone={getCourseTone(course)}
      />
    </Column>
  );
}
