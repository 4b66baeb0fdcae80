import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  fillField,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '@test/support/interactions';
import { buildCourse } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE, renderCourseDetail } from '@test/support/renderCourseDetail';
import { setTimeZone } from '@test/support/setTimeZone';

async function fillNewCourse() {
  const app = await renderApp({ route: '/courses', data: { courses: [buildCourse()] } });
  await pressButton('Add course');
  await fillField('Course code', 'seo110');
  await fillField('Course name', 'Search Basics');
  return app;
}

async function openEditForm() {
  const app = await renderCourseDetail({ courses: [buildCourse({ examDate: '2026-03-20' })] });
  await pressButton('Edit');
  return app;
}

describe('new course', () => {
  test('shows Course Detail after Save', async () => {
    await fillNewCourse();
    await fillField('Description', 'Ranking and crawling');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Search Basics' })).toBeOnTheScreen();
    expect(screen.getByText('Ranking and crawling')).toBeOnTheScreen();
  });

  test('saves and navigates once for a double tap on Save', async () => {
    const { storage, getPathname } = await fillNewCourse();
    await pressButtonTwice('Save');
    await pressButton('Back');
    expect(storage.writtenKeys).toEqual(['courses']);
    expect(getPathname()).toBe('/courses');
  });

  test('shows the error of each invalid field and saves nothing', async () => {
    const { storage } = await fillNewCourse();
    await fillField('Course code', 'a'.repeat(21));
    await fillField('Course name', '  ');
    await pressButton('Save');
    expect(screen.getByText('Use 20 characters or fewer (now 21)')).toBeOnTheScreen();
    expect(screen.getByText('Enter a course name')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('preselects the least used color', async () => {
    await fillNewCourse();
    expect(screen.getByRole('radio', { name: 'orange' })).toBeChecked();
  });

  test('stores the picked date in Asia/Dhaka at 00:30', async () => {
    setTimeZone('Asia/Dhaka');
    const { storage } = await renderApp({
      route: `${COURSE_ROUTE}/edit`,
      data: { courses: [buildCourse()] },
      now: '2026-03-10T00:30',
    });
    await pickValue('Exam date', '2026-03-20');
    await pressButton('Save');
    expect(storage.readValue('courses')).toMatchObject([{ examDate: '2026-03-20' }]);
  });

  test('keeps the input and shows the toast when the write fails', async () => {
    const { storage } = await fillNewCourse();
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Search Basics');
  });

  test('keeps the input after Cancel and "Keep editing"', async () => {
    await fillNewCourse();
    await pressButton('Cancel');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Course name')).toHaveDisplayValue('Search Basics');
  });

  test('closes without saving after Cancel and Discard', async () => {
    const { storage, getPathname } = await fillNewCourse();
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(getPathname()).toBe('/courses');
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('existing course', () => {
  test('saves under its own code and returns to Course Detail', async () => {
    const { storage, getPathname } = await openEditForm();
    await fillField('Course name', 'Networks');
    await pressControl('radio', 'teal');
    await pressButton('Save');
    expect(storage.readValue('courses')).toMatchObject([
      { code: 'NET101', name: 'Networks', color: 'teal' },
    ]);
    expect(getPathname()).toBe(COURSE_ROUTE);
  });

  test('clears the exam date', async () => {
    await openEditForm();
    await pressButton('Clear exam date');
    await pressButton('Save');
    expect(screen.getByText('No exam date')).toBeOnTheScreen();
  });

  test('closes an unchanged form without a question', async () => {
    const { getPathname } = await openEditForm();
    await pressButton('Cancel');
    expect(getPathname()).toBe(COURSE_ROUTE);
  });
});
