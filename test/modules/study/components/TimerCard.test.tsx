import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/duration';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { advanceClock, openTab, pressButton, setAppState } from '@test/support/interactions';
import { renderApp } from '@test/support/renderApp';

// Every screen and card renders Text, so its calls show how much of the app rendered.
const textSpy = jest.spyOn(
  jest.requireActual<typeof import('@/components/ui/Text')>('@/components/ui/Text'),
  'Text',
);

/** Without courses, the timer starts with no picker. */
async function startTimer() {
  const app = await renderApp({ route: '/study', now: '2026-03-10T10:00' });
  await pressButton('Start timer');
  await advanceClock(MS_PER_SECOND);
  return app;
}

async function listTextsRenderedDuring(durationMs: number) {
  textSpy.mockClear();
  await advanceClock(durationMs);
  return textSpy.mock.calls.map(([props]) => props.children);
}

describe('controls', () => {
  test('leaves out the time between pause and resume', async () => {
    await startTimer();
    await pressButton('Pause timer');
    await advanceClock(MS_PER_MINUTE);
    await pressButton('Resume timer');
    await advanceClock(MS_PER_SECOND);
    expect(screen.getByRole('timer')).toHaveTextContent('00:02');
  });

  test('discards the timer only after confirmation', async () => {
    const { storage } = await startTimer();
    await pressButton('Discard timer');
    expect(storage.readValue('timer')).not.toBeNull();
    await pressButton('Discard');
    expect(storage.readValue('timer')).toBeNull();
    expect(screen.getByText('No sessions this week')).toBeOnTheScreen();
  });

  test('shows the toast and no timer when starting fails', async () => {
    const { storage } = await renderApp({ route: '/study' });
    storage.failAllWrites();
    await pressButton('Start timer');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  test('shows the running timer on the Dashboard', async () => {
    await startTimer();
    await openTab('Dashboard');
    await advanceClock(MS_PER_SECOND);
    expect(screen.getByRole('timer')).toHaveTextContent('00:02');
    expect(screen.getByText('General · started 10:00')).toBeOnTheScreen();
  });
});

describe('render counts', () => {
  test('renders only the digits on a tick', async () => {
    await startTimer();
    expect(await listTextsRenderedDuring(MS_PER_SECOND)).toEqual(['00:02']);
  });

  test('renders nothing while another tab is shown', async () => {
    await startTimer();
    await openTab('Notes');
    await advanceClock(MS_PER_SECOND);
    expect(await listTextsRenderedDuring(MS_PER_MINUTE)).toEqual([]);
  });

  test('renders nothing and schedules no timeout in the background', async () => {
    await startTimer();
    await setAppState('background');
    expect(await listTextsRenderedDuring(5 * MS_PER_MINUTE)).toEqual([]);
    // The timer count includes pending microtasks.
    jest.runAllTicks();
    expect(jest.getTimerCount()).toBe(0);
  });

  test('updates the digits on return to the foreground', async () => {
    await startTimer();
    await setAppState('background');
    await advanceClock(5 * MS_PER_MINUTE);
    await setAppState('active');
    expect(screen.getByRole('timer')).toHaveTextContent('05:01');
  });
});
