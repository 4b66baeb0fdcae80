import { getElapsedMs } from '@/domain/studyTimer';
import { toCalendarDate } from '@/lib/calendarDate';
import { toClockTime } from '@/lib/clockTime';
import { findById } from '@/lib/records';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type TimerActions = {
  startTimer: (courseId: string | null) => ActionResult;
  pauseTimer: () => ActionResult;
  resumeTimer: () => ActionResult;
  discardTimer: () => ActionResult;
};

export function createTimerActions(context: ActionContext): TimerActions {
  const { generateId, getState, commitValue } = context;

  function startTimer(courseId: string | null): ActionResult {
    const { courses, timer } = getState();
    if (timer) {
      return { status: 'invalid', errors: { timer: 'A timer is already running' } };
    }
    const now = new Date();
    return commitValue('timer', {
      sessionId: generateId(),
      courseId: findById(courses, courseId)?.id ?? null,
      startDate: toCalendarDate(now),
      startTime: toClockTime(now),
      accumulatedMs: 0,
      resumedAt: now.toISOString(),
    });
  }

  function setTimerRunning(isRunning: boolean): ActionResult {
    const { timer } = getState();
    if (!timer) {
      return { status: 'not_found' };
    }
    const now = new Date();
    return commitValue('timer', {
      ...timer,
      accumulatedMs: getElapsedMs(timer, now.getTime()),
      resumedAt: isRunning ? now.toISOString() : null,
    });
  }

  return {
    startTimer,
    pauseTimer: () => setTimerRunning(false),
    resumeTimer: () => setTimerRunning(true),
    discardTimer: () => commitValue('timer', null),
  };
}
