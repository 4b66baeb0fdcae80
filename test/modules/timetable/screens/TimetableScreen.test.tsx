import { screen } from '@testing-library/react-native';

import type { Preferences } from '@/domain/preferences';
import type { TimetableSlot } from '@/domain/timetableSlot';
import { HOUR_HEIGHT } from '@/modules/timetable/components/gridMetrics';
import {
  advanceClock,
  pickValue,
  pressButton,
  pressControl,
  selectCourse,
} from '@test/support/interactions';
import {
  buildArchivedCourse,
  buildCourse,
  buildPreferences,
  buildSlot,
} from '@test/support/recordBuilders';
import { relaunchApp, renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/setTimeZone';

const courses = [
  buildCourse(),
  buildCourse({ code: 'SEO201', name: 'Search basics' }),
  buildArchivedCourse({ code: 'OLD100' }),
];

function openTimetable(slots: TimetableSlot[], preferences: Partial<Preferences> = {}) {
  return renderApp({
    route: '/timetable',
    data: { courses, slots, preferences: buildPreferences(preferences) },
  });
}

function openGrid(slots: TimetableSlot[]) {
  return openTimetable(slots, { timetableView: 'week' });
}

describe('list', () => {
  test('has a section for each day, with "No classes" in the empty ones', async () => {
    await openTimetable([buildSlot()]);
    const headings = screen.getAllByRole('heading', { name: /day$/ });
    expect(headings.map((heading) => heading.props.children).join(' ')).toBe(
      'Monday Tuesday Wednesday Thursday Friday Saturday Sunday',
    );
    expect(screen.getAllByText('No classes')).toHaveLength(6);
  });

  test('lists each class under its day, by start time', async () => {
    await openTimetable([buildSlot({ day: 3 }), buildSlot(), buildSlot({ startTime: '08:00' })]);
    const labels = screen.getAllByText(/^(Tuesday|Wednesday|08:00|09:00)$/);
    expect(labels.map((label) => label.props.children)).toEqual([
      'Tuesday',
      '08:00',
      '09:00',
      'Wednesday',
      '09:00',
    ]);
  });

  test('shows the times, course code, room and type in a row', async () => {
    await openTimetable([buildSlot()]);
    expect(screen.root).toHaveTextContent(/09:00.*10:30.*NET101 · Lab 2 · Lecture/);
  });

  test('warns on both overlapping classes', async () => {
    await openTimetable([buildSlot(), buildSlot({ courseId: 'seo201' })]);
    expect(screen.getByRole('button', { name: /^NET101/ })).toHaveTextContent(
      /Overlaps with SEO201/,
    );
    expect(screen.getByRole('button', { name: /^SEO201/ })).toHaveTextContent(
      /Overlaps with NET101/,
    );
  });

  test('has neither a row nor a warning for an archived course', async () => {
    await openTimetable([buildSlot(), buildSlot({ courseId: 'old100' })]);
    expect(screen.getByText('1 class a week')).toBeOnTheScreen();
    expect(screen.queryByText(/OLD100/)).not.toBeOnTheScreen();
  });

  test('uses the 12-hour time format', async () => {
    await openTimetable([buildSlot({ startTime: '14:00', endTime: '15:00' })], {
      timeFormat: '12h',
    });
    expect(screen.getByText('2:00 PM')).toBeOnTheScreen();
  });

  test('keeps the day and time of a class after the time zone changes', async () => {
    setTimeZone('America/Los_Angeles');
    const { storage } = await openTimetable([buildSlot()]);
    await pressButton(/^NET101/);
    await pickValue('Start time', '14:00');
    await pressButton('Save');
    setTimeZone('Pacific/Kiritimati');
    await relaunchApp(storage, { route: '/timetable' });
    expect(screen.getByRole('button', { name: /Tuesday 14:00–15:30/ })).toBeOnTheScreen();
  });
});

describe('week grid', () => {
  test('stays selected after a relaunch', async () => {
    const { storage } = await openTimetable([]);
    await pressControl('radio', 'Week');
    await relaunchApp(storage, { route: '/timetable' });
    expect(screen.getByRole('radio', { name: 'Week' })).toBeChecked();
    expect(screen.getByText('Tap an empty hour to add a class.')).toBeOnTheScreen();
  });

  test('positions and sizes a block by its time', async () => {
    await openGrid([buildSlot({ startTime: '09:00', endTime: '10:30' })]);
    expect(screen.getByRole('button', { name: /^NET101/ })).toHaveStyle({
      top: HOUR_HEIGHT,
      height: 1.5 * HOUR_HEIGHT,
    });
  });

  test('puts overlapping classes side by side', async () => {
    await openGrid([buildSlot(), buildSlot({ courseId: 'seo201' })]);
    expect(screen.getByRole('button', { name: /^NET101/ })).toHaveStyle({
      left: '0%',
      width: '50%',
    });
    expect(screen.getByRole('button', { name: /^SEO201/ })).toHaveStyle({
      left: '50%',
      width: '50%',
    });
  });

  test('edits the tapped block', async () => {
    const { getPathname } = await openGrid([
      buildSlot(),
      buildSlot({ id: 'tapped', courseId: 'seo201' }),
    ]);
    await pressButton(/^SEO201/);
    expect(getPathname()).toBe('/slot/tapped');
  });

  test('starts a class at the day and time of the tapped empty hour', async () => {
    const { storage } = await openGrid([]);
    await pressButton('New class on Thursday at 14:00');
    await selectCourse('NET101');
    await pressButton('Save');
    expect(storage.readValue('slots')).toMatchObject([
      { day: 4, startTime: '14:00', endTime: '15:00' },
    ]);
  });

  test('moves the current time mark each minute', async () => {
    await openGrid([]);
    await advanceClock(60_000);
    expect(screen.getByRole('img', { name: 'Now, 09:42' })).toBeOnTheScreen();
  });

  test('marks the new day after local midnight', async () => {
    setTimeZone('Pacific/Noumea');
    const preferences = buildPreferences({ timetableView: 'week' });
    await renderApp({ route: '/timetable', now: '2026-03-08T23:59', data: { preferences } });
    await advanceClock(2 * 60_000);
    expect(screen.getByRole('heading', { name: 'Monday, today' })).toBeOnTheScreen();
  });
});
