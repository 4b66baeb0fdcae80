import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { SessionRow } from '@/modules/study/components/SessionRow';
import { StartTimerButton } from '@/modules/study/components/StartTimerButton';
import { TimerCard } from '@/modules/study/components/TimerCard';
import { WeekSummaryCard } from '@/modules/study/components/WeekSummaryCard';
import { useSelectedWeek } from '@/modules/study/hooks/useSelectedWeek';
import { countStreakDays } from '@/modules/study/model/countStreakDays';
import { listWeekSessions } from '@/modules/study/model/sessionTotals';
import { useCurrentDate } from '@/services/clock';
import { useStoreState } from '@/store/StoreContext';

export function StudyScreen(): ReactNode {
  const sessions = useStoreState((state) => state.sessions);
  const timer = useStoreState((state) => state.timer);
  const today = useCurrentDate();
  const week = useSelectedWeek(today);
  const weekSessions = useMemo(() => listWeekSessions(sessions, week), [sessions, week]);
  const streakDayCount = useMemo(() => countStreakDays(sessions, today), [sessions, today]);

  return (
    <Screen>
      <TabHeader
        title="Study"
        subtitle={streakDayCount === 0 ? 'Start a streak today' : `${streakDayCount}-day streak`}
      >
        <Button
          label="Session"
          accessibleName="Add session"
          icon="add"
          isCompact
          onPress={() => router.navigate(ROUTES.newSession)}
        />
      </TabHeader>
      <ScreenList
        data={weekSessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item, index }) => (
          <SessionRow
            session={item}
            isFirst={index === 0}
            isLast={index === weekSessions.length - 1}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <WeekSummaryCard week={week} weekSessions={weekSessions} today={today} />
            {timer ? <TimerCard timer={timer} /> : <StartTimerButton />}
            <SectionHeader title="Sessions">
              <TextButton label="Insights" onPress={() => router.navigate(ROUTES.insights)} />
            </SectionHeader>
          </Column>
        }
        ListEmptyComponent={
          <ListCard>
            <ListRow
              icon="book"
              tone="muted"
              title="No sessions this week"
              subtitle="Start the timer or add a session"
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
