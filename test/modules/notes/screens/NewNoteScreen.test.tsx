import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  addCourse,
  fillField,
  pickValue,
  pressButton,
  pressButtonTwice,
} from '@test/support/interactions';
import { buildArchivedCourse, buildCourse, COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';
import { setTimeZone } from '@test/support/setTimeZone';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/notes', data: { courses: [buildCourse()] }, ...options });
  await pressButton('Add note');
  return app;
}

describe('saving a note', () => {
  test('saves and closes once when Save is tapped twice', async () => {
    const { storage, getPathname } = await openForm({ route: COURSE_ROUTE });
    await fillField('Title', 'Routing');
    await pressButtonTwice('Save');
    expect(storage.readValue('notes')).toMatchObject([{ title: 'Routing', courseId: COURSE_ID }]);
    expect(getPathname()).toBe(COURSE_ROUTE);
  });

  test('rejects a blank title', async () => {
    const { storage } = await openForm();
    await fillField('Title', '   ');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Enter a title' })).toBeOnTheScreen();
    expect(storage.writtenKeys).not.toContain('notes');
  });

  test('rejects a summary over the limit without cutting it', async () => {
    const summary = 'x'.repeat(10_001);
    await openForm();
    await fillField('Title', 'Routing');
    await fillField('Summary', summary);
    await pressButton('Save');
    expect(screen.getByText('Use 10,000 characters or fewer (now 10,001)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue(summary);
  });

  test('keeps the input for a second attempt when the write fails', async () => {
    const { storage } = await openForm();
    await fillField('Title', 'Routing');
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([{ title: 'Routing' }]);
  });
});

describe('class date', () => {
  test('defaults to the local date in Pacific/Noumea at 08:00', async () => {
    setTimeZone('Pacific/Noumea');
    const { storage } = await openForm({ now: '2026-03-09T08:00' });
    await fillField('Title', 'Routing');
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([{ classDate: '2026-03-09' }]);
  });

  test('is stored as picked in Asia/Dhaka at 00:30', async () => {
    setTimeZone('Asia/Dhaka');
    const { storage } = await openForm({ now: '2026-03-10T00:30' });
    await pickValue('Class date', '2026-03-20');
    await fillField('Title', 'Routing');
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([{ classDate: '2026-03-20' }]);
  });
});

describe('Cancel', () => {
  test('closes an unchanged form without a question or a write', async () => {
    const { storage, getPathname } = await openForm();
    await pressButton('Cancel');
    expect(getPathname()).toBe('/notes');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the input after "Keep editing"', async () => {
    await openForm();
    await fillField('Title', 'Routing');
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Routing');
  });
});

describe('without active courses', () => {
  test('offers to add a course, and shows the form on return', async () => {
    await openForm({ data: { courses: [buildArchivedCourse()] } });
    await addCourse('WEB110', 'Web design');
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'New note' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
      text: /^WEB110/,
    });
  });
});

test('preselects no other course when the requested one is archived', async () => {
  const courses = [buildArchivedCourse(), buildCourse({ code: 'SEO110' })];
  await renderApp({ route: `/note/new?courseId=${COURSE_ID}`, data: { courses } });
  expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
    text: 'Not chosen',
  });
});
