import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCourseLabel } from '@/components/course/courseLabel';
import { ROUTES } from '@/components/navigation/routes';
import { useConfirmation } from '@/components/overlay/ConfirmationProvider';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import type { StudyTimer } from '@/domain/studyTimer';
import { formatClockTime } from '@/lib/clockTime';
import { TimerDigits } from '@/modules/study/components/TimerDigits';
import { useCourse, useTimeFormat } from '@/store/selectorHooks';
import { useActions } from '@/store/StoreContext';

export function TimerCard({ timer }: { timer: StudyTimer }): ReactNode {
  const course = useCourse(timer.courseId);
  const timeFormat = useTimeFormat();
  const columnStyle = useTextColumnStyle();
  const { pauseTimer, resumeTimer, discardTimer } = useActions();
  const requestConfirmation = useConfirmation();
  const tone = course?.color ?? 'primary';
  const isPaused = timer.resumedAt === null;
  const statusText = isPaused
    ? 'paused'
    : `started ${formatClockTime(timer.startTime, timeFormat)}`;

  function handleDiscard(): void {
    requestConfirmation({
      title: 'Discard timer?',
      message: 'This study time will not be logged.',
      confirmLabel: 'Discard',
      onConfirm: discardTimer,
    });
  }

  function handleFinish(): void {
    if (pauseTimer().status === 'saved') {
      router.navigate(ROUTES.timerSession);
    }
  }

  return (
    <Card tone={course?.color}>
      <Row canWrap rowGap="sm">
        <Column style={columnStyle}>
          <TimerDigits timer={timer} tone={isPaused ? 'muted' : tone} />
          <Text variant="small" color="muted">
            {getCourseLabel(course)} · {statusText}
          </Text>
        </Column>
        <Row gap="xs" style={styles.controls}>
          <IconButton
            accessibleName="Discard timer"
            icon="trash-outline"
            variant="plain"
            tone="muted"
            onPress={handleDiscard}
          />
          <IconButton
            accessibleName={isPaused ? 'Resume timer' : 'Pause timer'}
            icon={isPaused ? 'play' : 'pause'}
            variant={course ? 'surface' : 'tinted'}
            onPress={isPaused ? resumeTimer : pauseTimer}
          />
          <Button label="Finish" isCompact onPress={handleFinish} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { marginLeft: 'auto' },
});
