import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildNote } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

function listLessonTitles() {
  return listControlNames('button', /^Lesson/).map((name) => name.split(',')[0]);
}

describe('notes of one course', () => {
  test('extends the latest three of Course Detail to all of that course', async () => {
    const courses = [buildCourse(), buildCourse({ code: 'SEO201' })];
    const notes = [
      ...[1, 2, 3, 4].map((day) =>
        buildNote({ title: `Lesson ${day}`, classDate: `2026-03-0${day}` }),
      ),
      buildNote({ title: 'Lesson 5', courseId: 'seo201' }),
    ];
    await renderApp({ route: COURSE_ROUTE, data: { courses, notes } });
    expect(listLessonTitles()).toEqual(['Lesson 4', 'Lesson 3', 'Lesson 2']);
    await pressButton('Show all 4');
    expect(listLessonTitles()).toEqual(['Lesson 4', 'Lesson 3', 'Lesson 2', 'Lesson 1']);
  });

  test('shows "Course not found" for an unknown courseId', async () => {
    await renderApp({ route: '/course/unknown/notes' });
    expect(screen.getByRole('heading', { name: 'Course not found' })).toBeOnTheScreen();
  });
});
