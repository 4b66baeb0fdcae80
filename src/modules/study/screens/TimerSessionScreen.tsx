import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { Notice } from '@/components/ui/Notice';
import { SessionForm } from '@/modules/study/components/SessionForm';
import { createTimerSession, type TimerAdjustment } from '@/modules/study/model/createTimerSession';
import { useCourse } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

const ADJUSTMENT_TITLES: Record<TimerAdjustment, string> = {
  under_one_minute: 'The timer ran for less than a minute',
  over_one_day: 'The timer ran for more than 24 h',
};

export function TimerSessionScreen(): ReactNode {
  const timer = useStoreState((state) => state.timer);
  const course = useCourse(timer?.courseId);
  const [finishedAt] = useState(() => new Date());
  if (!timer) {
    return <NotFoundScreen subject="Timer" />;
  }
  const { input, adjustment } = createTimerSession(timer, finishedAt);
  return (
    <SessionForm
      sessionId={timer.sessionId}
      isNew
      defaultInput={{ ...input, courseId: course?.id ?? null }}
      notice={
        adjustment && (
          <Notice title={ADJUSTMENT_TITLES[adjustment]} message="Check the time before you save." />
        )
      }
    />
  );
}
