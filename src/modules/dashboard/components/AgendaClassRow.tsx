import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatDuration } from '@/lib/duration';
import { ClassNoteButton } from '@/modules/dashboard/components/ClassNoteButton';
import type { AgendaClass } from '@/modules/dashboard/model/classAgenda';
import { ClassCaption } from '@/modules/timetable/components/ClassCaption';
import { ClassRow } from '@/modules/timetable/components/ClassRow';
import { SPACING } from '@/theme/tokens';

export const AgendaClassRow = memo(function AgendaClassRow({
  slot,
  course,
  timing,
  today,
}: AgendaClass & { today: CalendarDate }): ReactNode {
  const rowProps = { slot, course, onPress: () => router.navigate(ROUTES.course(course.id)) };

  switch (timing.phase) {
    case 'finished':
      return (
        <ClassRow {...rowProps} trailing={<ClassNoteButton course={course} classDate={today} />} />
      );
    case 'running': {
      const timeLeftText = `${formatDuration(timing.minutesLeft)} left`;
      return (
        <ClassRow {...rowProps} accessibleStatus={`Now, ${timeLeftText}`}>
          <Row style={styles.progress}>
            <Tag label="Now" tone={course.color} variant="filled" />
            <Column isFlexible>
              <ProgressBar
                accessibleName="Class progress"
                percent={timing.percent}
                tone={course.color}
              />
            </Column>
            <Text variant="caption" color="muted">
              {timeLeftText}
            </Text>
          </Row>
        </ClassRow>
      );
    }
    case 'next': {
      const startText = `Starts in ${formatDuration(timing.minutesUntilStart)}`;
      return (
        <ClassRow {...rowProps} accessibleStatus={startText}>
          <ClassCaption icon="time-outline" tone={course.color} text={startText} />
        </ClassRow>
      );
    }
    case 'later':
      return <ClassRow {...rowProps} />;
  }
});

const styles = StyleSheet.create({
  progress: { marginTop: SPACING.sm },
});
