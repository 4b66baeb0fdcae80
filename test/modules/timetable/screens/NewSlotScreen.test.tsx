import { screen } from '@testing-library/react-native';

import type { StoredData } from '@/storage/storedData';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  addCourse,
  fillField,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
  selectCourse,
} from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildArchivedCourse, buildCourse, buildSlot } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

const courses = [buildCourse(), buildCourse({ code: 'SEO201', name: 'Search basics' })];

async function openForm(data: Partial<StoredData> = {}) {
  const app = await renderApp({ route: '/timetable', data: { courses: [buildCourse()], ...data } });
  await pressButton('Add class');
  return app;
}

describe('saving a class', () => {
  test('saves one slot per day in one write', async () => {
    const { storage } = await openForm();
    await pressControl('checkbox', 'Friday');
    await pressControl('checkbox', 'Monday');
    await pressButton('Save');
    expect(storage.readValue('slots')).toMatchObject([
      { day: 1, kind: 'lecture' },
      { day: 5, kind: 'lecture' },
    ]);
    expect(storage.writtenKeys).toEqual(['slots']);
  });

  test('saves exactly the entered times, room and type', async () => {
    const { storage } = await openForm();
    await pressControl('checkbox', 'Monday');
    await pickValue('Start time', '08:07');
    await pickValue('End time', '08:52');
    await fillField('Room', 'B12');
    await pressControl('radio', 'Lab');
    await pressButton('Save');
    expect(storage.readValue('slots')).toMatchObject([
      { startTime: '08:07', endTime: '08:52', room: 'B12', kind: 'lab' },
    ]);
  });

  test('saves and closes once when Save is tapped twice', async () => {
    const { storage, getPathname } = await renderApp({
      route: COURSE_ROUTE,
      data: { courses },
    });
    await pressButton('Add class');
    await pressControl('checkbox', 'Monday');
    await pressButtonTwice('Save');
    expect(storage.writtenKeys).toEqual(['slots']);
    expect(getPathname()).toBe(COURSE_ROUTE);
  });

  test('shows a message for each invalid field and saves nothing', async () => {
    const { storage } = await openForm({ courses });
    await fillField('Room', 'x'.repeat(51));
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Choose a course' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose at least one day' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /^Use 50 characters or fewer/ })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the input and shows the toast when the write fails', async () => {
    const { storage } = await openForm();
    await pressControl('checkbox', 'Monday');
    await fillField('Room', 'B12');
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('B12');
  });
});

describe('suggested values', () => {
  const slots = [buildSlot({ room: 'Lab 2' }), buildSlot({ courseId: 'seo201', room: 'Hall A' })];

  test('keeps the duration when the start time changes', async () => {
    await openForm();
    await pickValue('End time', '10:30');
    await pickValue('Start time', '14:00');
    expect(screen.getByRole('button', { name: 'End time' })).toHaveAccessibilityValue({
      text: '15:30',
    });
  });

  test('restores the duration after the end time was clamped to 23:59', async () => {
    await openForm();
    await pickValue('Start time', '23:30');
    await pickValue('Start time', '11:30');
    expect(screen.getByRole('button', { name: 'End time' })).toHaveAccessibilityValue({
      text: '12:30',
    });
  });

  test('replaces a suggested room when another course is chosen', async () => {
    await openForm({ courses, slots });
    await selectCourse('NET101');
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Lab 2');
    await selectCourse('SEO201');
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Hall A');
  });

  test('keeps a typed room when a course is chosen', async () => {
    await openForm({ courses, slots });
    await fillField('Room', 'B12');
    await selectCourse('SEO201');
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('B12');
  });

  test('starts with the course and its room when opened from Course Detail', async () => {
    await renderApp({ route: '/course/seo201', data: { courses, slots } });
    await pressButton('Add class');
    expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
      text: /^SEO201/,
    });
    expect(screen.getByLabelText('Room')).toHaveDisplayValue('Hall A');
  });
});

describe('overlap warning', () => {
  test('names the overlapping courses of every chosen day', async () => {
    await openForm({
      courses,
      slots: [buildSlot({ day: 1 }), buildSlot({ courseId: 'seo201', day: 3 })],
    });
    await pressControl('checkbox', 'Monday');
    await pressControl('checkbox', 'Wednesday');
    expect(screen.getByText('Overlaps with NET101, SEO201')).toBeOnTheScreen();
  });
});

describe('an archived course', () => {
  const data = {
    courses: [buildCourse(), buildArchivedCourse({ code: 'OLD100' })],
    slots: [buildSlot({ courseId: 'old100', day: 2 })],
  };

  test('is not in the course picker', async () => {
    await openForm(data);
    await pressButton('Course');
    expect(listControlNames('radio', /Networking/)).toEqual(['NET101, Networking']);
  });

  test('causes no overlap warning', async () => {
    await openForm(data);
    await pressControl('checkbox', 'Tuesday');
    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('closes an unchanged form without a question', async () => {
    const { getPathname } = await openForm({ slots: [buildSlot()] });
    await pressButton('Cancel');
    expect(getPathname()).toBe('/timetable');
  });

  test('asks before discarding a chosen day', async () => {
    const { getPathname } = await openForm();
    await pressControl('checkbox', 'Monday');
    await pressButton('Cancel');
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
    expect(getPathname()).toBe('/slot/new');
  });
});

describe('without courses', () => {
  test('offers to add a course, and shows the form on return', async () => {
    await openForm({ courses: [] });
    await addCourse('WEB110', 'Web design');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'New class' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
      text: /^WEB110/,
    });
  });
});
