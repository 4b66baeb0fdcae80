import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { sumSessionMinutes, type StudySession } from '@/domain/studySession';
import { calculatePercent } from '@/lib/calculatePercent';
import type { CalendarDate, DateRange } from '@/lib/calendarDate';
import { formatDuration } from '@/lib/duration';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import { DayBarChart } from '@/modules/study/components/DayBarChart';
import { WeeklyTargetDialog } from '@/modules/study/components/WeeklyTargetDialog';
import { WeekSelector } from '@/modules/study/components/WeekSelector';
import { formatTargetStatus } from '@/modules/study/model/formatTargetStatus';
import { sumMinutesByDay } from '@/modules/study/model/sessionTotals';
import { useWeeklyTargetMinutes } from '@/store/selectorHooks';

type WeekSummaryCardProps = {
  week: DateRange;
  weekSessions: readonly StudySession[];
  today: CalendarDate;
};

export function WeekSummaryCard({ week, weekSessions, today }: WeekSummaryCardProps): ReactNode {
  const targetMinutes = useWeeklyTargetMinutes();
  const [isEditingTarget, setIsEditingTarget] = useState(false);
  const loggedMinutes = sumSessionMinutes(weekSessions);
  const percent = calculatePercent(loggedMinutes, targetMinutes);
  const hasTarget = targetMinutes > 0;
  const targetText = preventLineBreaks(`/ ${formatDuration(targetMinutes)}`);

  return (
    <Card>
      <WeekSelector week={week} today={today} />
      <Column gap="sm">
        <Row isJustified>
          <Text variant="display">
            {formatDuration(loggedMinutes)}
            {hasTarget && <Text variant="heading" color="muted" isInline>{` ${targetText}`}</Text>}
          </Text>
          {hasTarget && (
            <Column>
              <Text variant="heading" color="primary" isTabular>
                {percent}%
              </Text>
            </Column>
          )}
        </Row>
        <ProgressBar accessibleName="Weekly target" percent={percent} />
      </Column>
      <Row isJustified canWrap>
        <Text variant="small" color="muted">
          {formatTargetStatus(loggedMinutes, targetMinutes)}
        </Text>
        <TextButton label="Set target" onPress={() => setIsEditingTarget(true)} />
      </Row>
      <DayBarChart dayTotals={sumMinutesByDay(weekSessions, week.start)} today={today} />
      {isEditingTarget && <WeeklyTargetDialog onClose={() => setIsEditingTarget(false)} />}
    </Card>
  );
}
