import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { ClassAgendaSection } from '@/modules/dashboard/components/ClassAgendaSection';
import { ContinueStudyingSection } from '@/modules/dashboard/components/ContinueStudyingSection';
import { DashboardEmptyState } from '@/modules/dashboard/components/DashboardEmptyState';
import { DashboardHeader } from '@/modules/dashboard/components/DashboardHeader';
import { ExamsSection } from '@/modules/dashboard/components/ExamsSection';
import { TopicCompletionTile } from '@/modules/dashboard/components/TopicCompletionTile';
import { WeeklyStudyTile } from '@/modules/dashboard/components/WeeklyStudyTile';
import { NoteDraftBanner } from '@/modules/notes/components/NoteDraftBanner';
import { TimerCard } from '@/modules/study/components/TimerCard';
import { useCurrentDate } from '@/services/clock';
import { useActiveCourses } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

const TILE_MIN_WIDTH = 156;

export function DashboardScreen(): ReactNode {
  const courses = useActiveCourses();
  const timer = useStoreState((state) => state.timer);
  const hasStudyData = useStoreState(
    (state) => state.sessions.length > 0 || state.settings.weeklyTargetMinutes > 0,
  );
  const today = useCurrentDate();
  return (
    <Screen>
      <DashboardHeader today={today} />
      <ScreenScrollView>
        <NoteDraftBanner />
        {timer && <TimerCard timer={timer} />}
        {courses.length === 0 ? (
          <>
            {hasStudyData && (
              <View>
                <WeeklyStudyTile today={today} />
              </View>
            )}
            <DashboardEmptyState />
          </>
        ) : (
          <>
            <ExamsSection courses={courses} today={today} />
            <EqualColumns minColumnWidth={TILE_MIN_WIDTH}>
              <WeeklyStudyTile today={today} />
              <TopicCompletionTile courses={courses} />
            </EqualColumns>
            <ClassAgendaSection today={today} />
            <ContinueStudyingSection courses={courses} today={today} />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
