import { useIsFocused } from 'expo-router';
import { useCallback, useSyncExternalStore, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { getElapsedMs, type StudyTimer } from '@/domain/studyTimer';
import { MS_PER_SECOND } from '@/lib/duration';
import { formatElapsedTime } from '@/modules/study/model/formatElapsedTime';
import { subscribeToClock } from '@/services/clock';
import type { Tone } from '@/theme/colors';

/** The only component that renders each second, and only while its screen is focused. */
export function TimerDigits({ timer, tone }: { timer: StudyTimer; tone: Tone }): ReactNode {
  const isTicking = useIsFocused() && timer.resumedAt !== null;
  const subscribeToSeconds = useCallback(
    (onTick: () => void) => (isTicking ? subscribeToClock(MS_PER_SECOND, onTick) : () => {}),
    [isTicking],
  );
  const elapsedText = useSyncExternalStore(subscribeToSeconds, () =>
    formatElapsedTime(getElapsedMs(timer, Date.now())),
  );
  return (
    <Text role="timer" variant="title" color={tone} isTabular>
      {elapsedText}
    </Text>
  );
}
