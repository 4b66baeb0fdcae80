import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { sumSessionMinutes } from '@/domain/studySession';
import { calculatePercent } from '@/lib/calculatePercent';
import { getWeek, type CalendarDate } from '@/lib/calendarDate';
import { formatDuration } from '@/lib/duration';
import { preventLineBreaks } from '@/lib/preventLineBreaks';
import { ProgressTile } from '@/modules/dashboard/components/ProgressTile';
import { formatTargetStatus } from '@/modules/study/model/formatTargetStatus';
import { filterSessions } from '@/modules/study/model/sessionTotals';
import { useWeeklyTargetMinutes } from '@/store/selectorHooks';
import { useActions, useStoreState } from '@/store/StoreContext';

export function WeeklyStudyTile({ today }: { today: CalendarDate }): ReactNode {
  const sessions = useStoreState((state) => state.sessions);
  const targetMinutes = useWeeklyTargetMinutes();
  const { selectStudyWeek } = useActions();
  const loggedMinutes = sumSessionMinutes(filterSessions(sessions, getWeek(today)));
  const loggedText = formatDuration(loggedMinutes);
  const hasTarget = targetMinutes > 0;

  function handlePress(): void {
    selectStudyWeek(today);
    router.navigate(ROUTES.study);
  }

  return (
    <ProgressTile
      icon="timer"
      title="This week"
      valueText={
        hasTarget
          ? `${loggedText} / ${preventLineBreaks(formatDuration(targetMinutes))}`
          : loggedText
      }
      percent={hasTarget ? calculatePercent(loggedMinutes, targetMinutes) : null}
      caption={formatTargetStatus(loggedMinutes, targetMinutes)}
      onPress={handlePress}
    />
  );
}
