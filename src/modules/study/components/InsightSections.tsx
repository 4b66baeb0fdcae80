import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { StudySession } from '@/domain/studySession';
import { formatDuration } from '@/lib/duration';
import { formatCount } from '@/lib/numberFormat';
import { CourseTimeBar } from '@/modules/study/components/CourseTimeBar';
import { StatisticTile } from '@/modules/study/components/StatisticTile';
import { StudyHeatmap } from '@/modules/study/components/StudyHeatmap';
import { calculateInsights, INSIGHT_WEEK_COUNT } from '@/modules/study/model/calculateInsights';
import { countStreakDays } from '@/modules/study/model/countStreakDays';
import { useCurrentDate } from '@/services/clock';
import { useWeeklyTargetMinutes } from '@/store/selectorHooks';
import { SPACING } from '@/theme/tokens';

export function InsightSections({ sessions }: { sessions: readonly StudySession[] }): ReactNode {
  const targetMinutes = useWeeklyTargetMinutes();
  const today = useCurrentDate();
  const { weeks, countedWeekCount, averageWeekMinutes, targetWeekCount, courseTotals } = useMemo(
    () => calculateInsights(sessions, targetMinutes, today),
    [sessions, targetMinutes, today],
  );
  const [largestTotal] = courseTotals;

  return (
    <>
      <View style={styles.tiles}>
        <StatisticTile
          icon="flame"
          label="Streak"
          value={formatCount(countStreakDays(sessions, today), 'day')}
        />
        <StatisticTile
          icon="stats-chart"
          label="Weekly average"
          value={formatDuration(averageWeekMinutes)}
        />
        <StatisticTile
          icon="trophy"
          label="Targets met"
          value={targetMinutes === 0 ? 'No target' : `${targetWeekCount} of ${countedWeekCount}`}
        />
      </View>
      <View>
        <SectionHeader title={`Last ${INSIGHT_WEEK_COUNT} weeks`} />
        <StudyHeatmap weeks={weeks} today={today} />
      </View>
      {largestTotal && (
        <View>
          <SectionHeader title="Time by course" />
          <Card gap="md">
            {courseTotals.map((total) => (
              <CourseTimeBar
                key={String(total.courseId)}
                {...total}
                maxMinutes={largestTotal.minutes}
              />
            ))}
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
