import { getElapsedMs } from '@/domain/studyTimer';
import { MS_PER_MINUTE } from '@/lib/duration';
import type { StoredData } from '@/storage/storedData';
import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore, launchStore } from '@test/support/launchStore';
import { buildCourse, buildSession, buildTimer, COURSE_ID } from '@test/support/recordBuilders';
import { setTimeZone } from '@test/support/setTimeZone';

freezeClock();

function shiftClockMinutes(minutes: number) {
  jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
}

function getElapsedMinutes({ timer }: StoredData) {
  return timer && getElapsedMs(timer, Date.now()) / MS_PER_MINUTE;
}

function createRunningStore() {
  const store = createTestStore({ courses: [buildCourse()] });
  store.actions.startTimer(COURSE_ID);
  return store;
}

describe('a running timer', () => {
  test('has the local start date and time', () => {
    setTimeZone('Pacific/Kiritimati');

    expect(createRunningStore().getState().timer).toEqual({
      sessionId: 'generated-1',
      courseId: COURSE_ID,
      startDate: '2026-03-11',
      startTime: '00:00',
      accumulatedMs: 0,
      resumedAt: NOW,
    });
  });

  test.each([0.5, 40, 1500])('measures %d minutes across a relaunch', (minutes) => {
    const { reloadData } = createRunningStore();

    shiftClockMinutes(minutes);

    expect(getElapsedMinutes(reloadData())).toBe(minutes);
  });

  test('excludes paused time', () => {
    const { actions, getData } = createRunningStore();

    shiftClockMinutes(10);
    actions.pauseTimer();
    shiftClockMinutes(30);
    actions.resumeTimer();
    shiftClockMinutes(5);

    expect(getElapsedMinutes(getData())).toBe(15);
  });

  test.each(['pauseTimer', 'resumeTimer'] as const)('keeps its time when %s runs twice', (name) => {
    const { actions, getData } = createRunningStore();
    shiftClockMinutes(10);

    actions[name]();
    actions[name]();

    expect(getElapsedMinutes(getData())).toBe(10);
  });

  test('keeps startDate when it is paused after midnight', () => {
    const { actions, getState } = createRunningStore();
    shiftClockMinutes(15 * 60);

    actions.pauseTimer();

    expect(getState().timer?.startDate).toBe('2026-03-10');
  });

  test('stores no negative time when the clock is set back', () => {
    const { actions, reloadData } = createRunningStore();
    shiftClockMinutes(-60);

    actions.pauseTimer();

    expect(getElapsedMinutes(reloadData())).toBe(0);
  });

  test('continues when its course is deleted', () => {
    const { actions, reloadData } = createRunningStore();

    actions.deleteCourse(COURSE_ID);
    shiftClockMinutes(10);

    expect(getElapsedMinutes(reloadData())).toBe(10);
  });

  test('is removed by discardTimer without a session', () => {
    const { actions, reloadData } = createRunningStore();

    actions.discardTimer();

    expect(reloadData()).toMatchObject({ timer: null, sessions: [] });
  });
});

test.each(['', 'unknown'])('startTimer stores courseId %j as null', (courseId) => {
  const { actions, reloadData } = createTestStore();

  actions.startTimer(courseId);

  expect(reloadData().timer).toMatchObject({ courseId: null });
});

test.each(['pauseTimer', 'resumeTimer'] as const)(
  '%s returns not_found without a timer',
  (name) => {
    expect(createTestStore().actions[name]()).toEqual({ status: 'not_found' });
  },
);

describe('a finished timer', () => {
  const timer = buildTimer();

  test('is cleared when its session is saved', () => {
    const { actions, getState } = createTestStore({ timer });

    actions.saveSession(timer.sessionId, buildSession());

    expect(getState().timer).toBeNull();
  });

  test('is kept when its session is invalid', () => {
    const { actions, getState } = createTestStore({ timer });

    actions.saveSession(timer.sessionId, buildSession({ minutes: 1500 }));

    expect(getState().timer).toEqual(timer);
  });

  test('is kept when another session is saved and deleted', () => {
    const { actions, reloadData } = createTestStore({ timer });

    actions.saveSession('other', buildSession());
    actions.deleteSession('other');

    expect(reloadData().timer).toEqual(timer);
  });

  test('does not load again when its key is stale and its session is deleted', () => {
    const { actions, storage, reloadData } = createTestStore({ timer });
    storage.failNextWrite(1);
    actions.saveSession(timer.sessionId, buildSession());

    launchStore(storage).actions.deleteSession(timer.sessionId);

    expect(reloadData()).toMatchObject({ timer: null, sessions: [] });
  });
});
