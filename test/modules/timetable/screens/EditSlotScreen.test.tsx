import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  fillField,
  pickValue,
  pressButton,
  pressControl,
  selectCourse,
} from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildArchivedCourse, buildCourse, buildSlot } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const slot = buildSlot({ day: 2, startTime: '09:00', endTime: '10:30' });

async function openForm() {
  const app = await renderApp({
    route: '/timetable',
    data: { courses: [buildCourse()], slots: [slot] },
  });
  await pressButton(/Tuesday 09:00–10:30/);
  return app;
}

describe('editing a class', () => {
  test('moves the class to the chosen day', async () => {
    await openForm();
    await pressControl('radio', 'Wednesday');
    await pressButton('Save');
    expect(listControlNames('button', /^NET101/)).toEqual([
      'NET101, Networking, Wednesday 09:00–10:30, Lab 2 · Lecture',
    ]);
  });

  test('does not warn that the class overlaps itself', async () => {
    await openForm();
    await pickValue('Start time', '09:30');
    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
  });

  test('shows a way back for an unknown slotId', async () => {
    const { getPathname } = await renderApp({ route: '/slot/unknown' });
    expect(screen.getByRole('heading', { name: 'Class not found' })).toBeOnTheScreen();
    await pressButton('Go back');
    expect(getPathname()).toBe('/');
  });
});

describe('a class of an archived course', () => {
  async function openArchivedClass() {
    const courses = [buildCourse(), buildArchivedCourse({ code: 'OLD100' })];
    const slots = [slot, { ...slot, id: 'archived', courseId: 'old100' }];
    await renderApp({ route: '/course/old100', data: { courses, slots } });
    await pressButton(/^Tuesday 09:00–10:30/);
  }

  test('has no overlap warning', async () => {
    await openArchivedClass();
    expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
  });

  test('has the overlap warning once it is given an active course', async () => {
    await openArchivedClass();
    await selectCourse('NET101');
    expect(screen.getByText('Overlaps with NET101')).toBeOnTheScreen();
  });

  test('keeps its course in the picker', async () => {
    await openArchivedClass();
    await pressButton('Course');
    expect(screen.getByRole('radio', { name: /^OLD100/ })).toBeChecked();
  });
});

describe('deleting a class', () => {
  test('closes an edited form without a question', async () => {
    const { storage, getPathname } = await openForm();
    await fillField('Room', 'B12');
    await pressButton('Delete');
    expect(storage.readValue('slots')).toEqual([]);
    expect(getPathname()).toBe('/timetable');
  });

  test('restores the same slot on Undo', async () => {
    const { storage } = await openForm();
    await pressButton('Delete');
    await pressButton('Undo');
    expect(storage.readValue('slots')).toEqual([slot]);
    expect(screen.getByRole('button', { name: /Tuesday 09:00–10:30/ })).toBeOnTheScreen();
  });

  test('keeps the form open when the write fails', async () => {
    const { storage } = await openForm();
    storage.failNextWrite();
    await pressButton('Delete');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Edit class' })).toBeOnTheScreen();
  });
});
