import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Course } from '@/domain/course';
import {
  formatCountdown,
  getCountdownTone,
  getExamCountdown,
} from '@/modules/courses/model/examCountdown';
import { formatExamDate } from '@/modules/courses/model/formatExamDate';
import { formatExamPace } from '@/modules/courses/model/formatExamPace';
import {
  formatTopicProgress,
  getCompletionPercent,
  type TopicCounts,
} from '@/modules/courses/model/topicProgress';
import { useCurrentDate } from '@/services/clock';

type CourseProgressSummaryProps = { course: Course; topicCounts: TopicCounts };

export function CourseProgressSummary({
  course,
  topicCounts,
}: CourseProgressSummaryProps): ReactNode {
  const today = useCurrentDate();
  const countdown = getExamCountdown(course, today);
  const examText = formatExamDate(course, today);
  const paceText = countdown ? formatExamPace(topicCounts, countdown.daysLeft) : undefined;
  return (
    <Card gap="md">
      <Column>
        <Row isJustified canWrap>
          <Text variant="heading" color={countdown ? getCountdownTone(countdown) : 'muted'}>
            {countdown ? formatCountdown(countdown.daysLeft) : examText}
          </Text>
          <Text variant="heading" isTabular>
            {formatTopicProgress(topicCounts)}
          </Text>
        </Row>
        {countdown && (
          <Text variant="small" color="muted">
            {examText}
          </Text>
        )}
      </Column>
      {topicCounts.total > 0 && (
        <Column gap="sm">
          <ProgressBar
            accessibleName="Topics completed"
            percent={getCompletionPercent(topicCounts)}
            tone={course.color}
          />
          {paceText !== undefined && (
            <Text variant="small" color="muted">
              {paceText}
            </Text>
          )}
        </Column>
      )}
    </Card>
  );
}
