import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  fillField,
  openTab,
  pressButton,
  pressControl,
} from '@test/support/interactions';
import { buildCourse, buildNote, buildSlot, COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const DATA = { courses: [buildCourse({ code: 'ANA140' }), buildCourse()], slots: [buildSlot()] };
const AFTER_CLASS = '2026-03-10T11:00';

test('shows the running class with its progress and the minutes left', async () => {
  await renderApp({ data: DATA, now: '2026-03-10T09:45' });
  expect(screen.getByRole('button', { name: /^NET101,/ })).toHaveAccessibilityValue({
    text: 'Now, 45 min left',
  });
  expect(screen.getByRole('progressbar', { name: 'Class progress' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('counts down to the next class each minute', async () => {
  await renderApp({ data: DATA, now: '2026-03-10T08:30' });
  await advanceClock(60_000);
  expect(screen.getByText('Starts in 29 min')).toBeOnTheScreen();
});

test('fills in the course and the date of a note for a finished class', async () => {
  const { storage } = await renderApp({ data: DATA, now: AFTER_CLASS });
  await pressButton('Write note for NET101');
  await fillField('Title', 'Routing');
  await pressButton('Save');
  expect(storage.readValue('notes')).toMatchObject([
    { courseId: COURSE_ID, classDate: '2026-03-10' },
  ]);
});

test('opens the note that has the course and the date of a finished class', async () => {
  const notes = [
    buildNote({ classDate: '2026-03-03' }),
    buildNote({ courseId: 'ana140', classDate: '2026-03-10' }),
    buildNote({ id: 'expected', classDate: '2026-03-10' }),
  ];
  const { getPathname } = await renderApp({ data: { ...DATA, notes }, now: AFTER_CLASS });
  await pressButton('Open note for NET101');
  expect(getPathname()).toBe('/note/expected');
});

test('follows a class that is moved to tomorrow', async () => {
  await renderApp({ data: DATA });
  await pressButton('Open timetable');
  await pressButton(/^NET101,/);
  await pressControl('radio', 'Wednesday');
  await pressButton('Save');
  await openTab('Dashboard');
  expect(screen.getByText('No classes today')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});
