import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { CourseTag } from '@/components/course/CourseTag';
import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { PressableCard } from '@/components/ui/PressableCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { Course } from '@/domain/course';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatExamDate } from '@/modules/courses/model/formatExamDate';
import {
  formatTopicProgress,
  getCompletionPercent,
  type TopicCounts,
} from '@/modules/courses/model/topicProgress';

type CourseListItemProps = TopicCounts & { course: Course; today: CalendarDate };

export const CourseListItem = memo(function CourseListItem({
  course,
  today,
  ...topicCounts
}: CourseListItemProps): ReactNode {
  const examText = formatExamDate(course, today);
  const progressText = formatTopicProgress(topicCounts);
  return (
    <PressableCard
      gap="sm"
      accessibleNameParts={[course.code, course.name, examText, progressText]}
      onPress={() => router.navigate(ROUTES.course(course.id))}
    >
      <Row isJustified canWrap>
        <CourseTag course={course} />
        <Text variant="small" color="muted">
          {examText}
        </Text>
      </Row>
      <Text variant="heading" numberOfLines={2}>
        {course.name}
      </Text>
      <Row gap="md">
        {topicCounts.total > 0 && (
          <Column isFlexible>
            {/* The key stops a recycled row from animating from another course's value. */}
            <ProgressBar
              key={course.id}
              accessibleName="Topics completed"
              percent={getCompletionPercent(topicCounts)}
              tone={course.color}
            />
          </Column>
        )}
        <Text variant="small" color="muted" isTabular>
          {progressText}
        </Text>
      </Row>
    </PressableCard>
  );
});
