import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { PressableRow } from '@/components/ui/PressableRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import type { Course } from '@/domain/course';
import type { CalendarDate } from '@/lib/calendarDate';
import { useTopicsByCourseId } from '@/modules/courses/hooks/useTopicsByCourseId';
import { listExamCountdowns } from '@/modules/courses/model/examCountdown';
import { countTopics } from '@/modules/courses/model/topicProgress';
import { ExamCountdownCard } from '@/modules/dashboard/components/ExamCountdownCard';

type ExamsSectionProps = { courses: readonly Course[]; today: CalendarDate };

const COLLAPSED_EXAM_COUNT = 3;

export function ExamsSection({ courses, today }: ExamsSectionProps): ReactNode {
  const topicsByCourseId = useTopicsByCourseId();
  const [isExpanded, setIsExpanded] = useState(false);
  const isListExpanded = useDeferredValue(isExpanded);
  const countdowns = useMemo(() => listExamCountdowns(courses, today), [courses, today]);
  const visibleCountdowns = isListExpanded ? countdowns : countdowns.slice(0, COLLAPSED_EXAM_COUNT);

  return (
    <Column>
      <SectionHeader title="Exams">
        {countdowns.length > COLLAPSED_EXAM_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${countdowns.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      {countdowns.length === 0 && (
        <ListCard>
          <PressableRow
            icon="hourglass"
            tone="muted"
            title="No exam dates yet"
            subtitle="Add one to a course to count down"
            onPress={() => router.navigate(ROUTES.courses)}
          />
        </ListCard>
      )}
      <Column gap="sm">
        {visibleCountdowns.map((countdown, index) => (
          <ExamCountdownCard
            key={countdown.course.id}
            countdown={countdown}
            {...countTopics(topicsByCourseId.get(countdown.course.id))}
            isLarge={index === 0 && countdown.daysLeft >= 0}
            today={today}
          />
        ))}
      </Column>
    </Column>
  );
}
