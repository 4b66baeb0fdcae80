import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { PressableCard } from '@/components/ui/PressableCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatShortDate } from '@/lib/dateFormat';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import {
  formatCountdown,
  getCountdownTone,
  type ExamCountdown,
} from '@/modules/courses/model/examCountdown';
import { formatExamPace } from '@/modules/courses/model/formatExamPace';
import { getCompletionPercent, type TopicCounts } from '@/modules/courses/model/topicProgress';
import { CountdownFigure } from '@/modules/dashboard/components/CountdownFigure';

type ExamCountdownCardProps = TopicCounts & {
  countdown: ExamCountdown;
  isLarge: boolean;
  today: CalendarDate;
};

export const ExamCountdownCard = memo(function ExamCountdownCard({
  countdown,
  isLarge,
  today,
  ...topicCounts
}: ExamCountdownCardProps): ReactNode {
  const columnStyle = useTextColumnStyle();
  const { course, examDate, daysLeft } = countdown;
  const tone = getCountdownTone(countdown);
  const dateText = formatShortDate(examDate, today);
  const paceText = formatExamPace(topicCounts, daysLeft);
  return (
    <PressableCard
      tone={tone}
      density={isLarge ? 'regular' : 'compact'}
      gap={isLarge ? 'sm' : 'xxs'}
      accessibleNameParts={[
        course.code,
        course.name,
        dateText,
        formatCountdown(daysLeft),
        paceText,
      ]}
      onPress={() => router.navigate(ROUTES.course(course.id))}
    >
      <Row canWrap>
        <Column style={columnStyle}>
          <Text
            variant={isLarge ? 'heading' : 'bodyStrong'}
            color={daysLeft < 0 ? 'muted' : 'text'}
            numberOfLines={2}
          >
            {course.name}
          </Text>
          <Text variant="small" color="muted">
            <Text variant="label" color={tone}>
              {course.code}
            </Text>
            {` · ${preventLineBreaks(dateText)}`}
          </Text>
        </Column>
        <CountdownFigure daysLeft={daysLeft} tone={tone} isLarge={isLarge} />
      </Row>
      {isLarge && topicCounts.total > 0 && (
        <ProgressBar
          accessibleName="Topics completed"
          percent={getCompletionPercent(topicCounts)}
          tone={tone}
        />
      )}
      {paceText !== undefined && (
        <Text variant={isLarge ? 'small' : 'caption'} color="muted">
          {paceText}
        </Text>
      )}
    </PressableCard>
  );
});
