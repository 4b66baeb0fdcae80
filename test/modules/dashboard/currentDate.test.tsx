import { screen } from '@testing-library/react-native';

import { advanceClock, setAppState } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildSession, buildSlot } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/setTimeZone';

describe('time zones', () => {
  test.each([
    ['Africa/Cairo', '2026-04-24T09:00', '2026-04-25'],
    ['America/Los_Angeles', '2026-03-10T23:30', '2026-03-11'],
  ])('shows "1 day left" in %s at %s for an exam on %s', async (timeZone, now, examDate) => {
    setTimeZone(timeZone);
    await renderApp({ now, data: { courses: [buildCourse({ examDate })] } });
    expect(screen.getByText('1 day left')).toBeOnTheScreen();
  });

  test("shows Monday's classes in Pacific/Noumea while it is Sunday in UTC", async () => {
    setTimeZone('Pacific/Noumea');
    await renderApp({
      now: '2026-03-09T08:00',
      data: { courses: [buildCourse()], slots: [buildSlot({ day: 1 })] },
    });
    expect(screen.getByText('Starts in 1 h')).toBeOnTheScreen();
  });

  test('keeps the day and time of a class when the time zone changes', async () => {
    setTimeZone('UTC');
    const slots = [buildSlot({ startTime: '14:00', endTime: '15:00' })];
    await renderApp({ now: '2026-03-10T08:00', data: { courses: [buildCourse()], slots } });
    await setAppState('background');
    setTimeZone('Asia/Kathmandu');
    await setAppState('active');
    expect(screen.getByRole('button', { name: /Tuesday 14:00–15:00/ })).toHaveAccessibilityValue({
      text: 'Starts in 15 min',
    });
  });
});

describe('midnight between Sunday and Monday', () => {
  const MONDAY_NAMES = [
    expect.stringContaining('4 days left'),
    expect.stringContaining('This week, 0 h'),
    expect.stringContaining('Monday 09:00'),
  ];

  function listDateDependentNames() {
    return listControlNames('button', /^(NET101|This week),/);
  }

  beforeEach(() =>
    renderApp({
      now: '2026-03-15T23:59',
      data: {
        courses: [buildCourse({ examDate: '2026-03-20' })],
        slots: [buildSlot({ day: 7 }), buildSlot({ day: 1 })],
        sessions: ['2026-03-08', '2026-03-09', '2026-03-15'].map((date) => buildSession({ date })),
      },
    }),
  );

  test('counts 9–15 March as the week before midnight', () => {
    expect(screen.getByRole('button', { name: /^This week, 2 h,/ })).toBeOnTheScreen();
  });

  test('changes the countdown, the week and the classes in the foreground', async () => {
    await advanceClock(2 * 60_000);
    expect(listDateDependentNames()).toEqual(MONDAY_NAMES);
  });

  test('changes the countdown, the week and the classes on return from the background', async () => {
    await setAppState('background');
    await advanceClock(2 * 60_000);
    await setAppState('active');
    expect(listDateDependentNames()).toEqual(MONDAY_NAMES);
  });
});
