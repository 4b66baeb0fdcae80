import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '@/lib/duration';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  advanceClock,
  fillField,
  pressButton,
  pressControl,
  setAppState,
} from '@test/support/interactions';
import { buildCourse, buildSession, buildTimer, COURSE_ID } from '@test/support/recordBuilders';
import { relaunchApp, renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/setTimeZone';

async function startTimer(now = '2026-03-10T10:00') {
  const app = await renderApp({ route: '/study', now, data: { courses: [buildCourse()] } });
  await pressButton('Start timer');
  await pressControl('radio', /^NET101/);
  return app;
}

async function saveTimerSession() {
  await pressButton('Finish');
  await pressButton('Save');
}

describe('measured time', () => {
  test('includes the time while the app was killed', async () => {
    const { storage } = await startTimer();
    await relaunchApp(storage, { route: '/study', now: '2026-03-10T10:40' });
    await saveTimerSession();
    expect(storage.readValue('sessions')).toMatchObject([{ minutes: 40, courseId: COURSE_ID }]);
    expect(storage.readValue('timer')).toBeNull();
  });

  test('counts for the start date across midnight in the background', async () => {
    setTimeZone('Asia/Kathmandu');
    const { storage } = await startTimer('2026-03-10T23:40');
    await setAppState('background');
    await advanceClock(50 * MS_PER_MINUTE);
    await setAppState('active');
    await saveTimerSession();
    expect(storage.readValue('sessions')).toMatchObject([{ date: '2026-03-10', minutes: 50 }]);
  });

  test('becomes 1 min, with a notice, when it is under a minute', async () => {
    await startTimer();
    await advanceClock(20_000);
    await pressButton('Finish');
    expect(screen.getByText('The timer ran for less than a minute')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');
  });

  test('has a notice and can be corrected when it is over 24 h', async () => {
    const { storage } = await startTimer();
    await relaunchApp(storage, { route: '/study', now: '2026-03-13T08:00' });
    await pressButton('Finish');
    expect(screen.getByText('The timer ran for more than 24 h')).toBeOnTheScreen();
    await fillField('Hours', '2');
    await pressButton('Save');
    expect(storage.readValue('sessions')).toMatchObject([{ date: '2026-03-10', minutes: 120 }]);
  });

  test('gives a valid session after the clock is set back a day', async () => {
    const { storage } = await startTimer();
    await relaunchApp(storage, { route: '/study', now: '2026-03-09T10:00' });
    expect(screen.getByRole('timer')).toHaveTextContent('00:00');
    await saveTimerSession();
    expect(storage.readValue('sessions')).toMatchObject([{ date: '2026-03-09', minutes: 1 }]);
  });
});

describe('finishing', () => {
  const timer = buildTimer();

  test('logs the session as General when the course was deleted', async () => {
    const data = { timer: buildTimer({ courseId: 'deleted' }) };
    const { storage } = await renderApp({ route: '/study', data });
    await saveTimerSession();
    expect(storage.readValue('sessions')).toMatchObject([{ minutes: 25, courseId: null }]);
  });

  test('keeps the timer, paused, after Cancel', async () => {
    await startTimer();
    await advanceClock(5000);
    await pressButton('Finish');
    await advanceClock(5000);
    await pressButton('Cancel');
    expect(screen.getByRole('timer')).toHaveTextContent('00:05');
    expect(screen.getByRole('button', { name: 'Resume timer' })).toBeOnTheScreen();
  });

  test('keeps the timer when the day is full', async () => {
    const sessions = [buildSession({ minutes: 1440 })];
    const { storage } = await renderApp({ route: '/study', data: { timer, sessions } });
    await saveTimerSession();
    expect(screen.getByText('More than 24 h on this day')).toBeOnTheScreen();
    expect(storage.readValue('timer')).toEqual(timer);
  });

  test('keeps the timer when the write fails', async () => {
    const { storage } = await renderApp({ route: '/session/timer', data: { timer } });
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(storage.readValue('timer')).toEqual(timer);
  });

  test('does not offer the timer again after a kill just after Save', async () => {
    const { storage } = await renderApp({ route: '/session/timer', data: { timer } });
    storage.failAllWrites(1);
    await pressButton('Save');
    await relaunchApp(storage, { route: '/session/timer' });
    expect(storage.readValue('sessions')).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'Timer not found' })).toBeOnTheScreen();
  });
});
