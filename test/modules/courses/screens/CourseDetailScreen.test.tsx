import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildNote, buildSlot, buildTopic } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

describe('content', () => {
  test('shows the countdown with the exam pace', async () => {
    await renderCourseDetail({
      courses: [buildCourse({ examDate: '2026-03-11' })],
      topics: [buildTopic()],
    });
    expect(screen.getByText('1 day left')).toBeOnTheScreen();
    expect(screen.getByText('1 topic left · 1 a day to finish')).toBeOnTheScreen();
  });

  test('expands a long description', async () => {
    const description = 'a'.repeat(300);
    await renderCourseDetail({ courses: [buildCourse({ description })] });
    await pressButton('Show more');
    expect(screen.getByText(description)).not.toHaveProp('numberOfLines');
  });

  test('lists the three latest notes', async () => {
    const notes = [2, 4, 1, 3].map((day) =>
      buildNote({ title: `Lesson ${day}`, classDate: `2026-03-0${day}` }),
    );
    await renderCourseDetail({ notes });
    expect(listControlNames('button', /^Lesson/)).toEqual([
      'Lesson 4, NET101, Wed, 4 Mar',
      'Lesson 3, NET101, Tue, 3 Mar',
      'Lesson 2, NET101, Mon, 2 Mar',
    ]);
  });

  test('lists the weekly classes of this course only', async () => {
    await renderCourseDetail({
      courses: [buildCourse(), buildCourse({ code: 'ANA140' })],
      slots: [buildSlot(), buildSlot({ courseId: 'ana140', day: 1 })],
    });
    expect(listControlNames('button', /09:00–10:30/)).toEqual([expect.stringMatching(/^Tuesday/)]);
  });

  test.each(['Add class', 'Add note'])('preselects the course after "%s"', async (buttonName) => {
    await renderCourseDetail({ courses: [buildCourse({ code: 'ANA140' }), buildCourse()] });
    await pressButton(buttonName);
    expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
      text: /NET101/,
    });
  });
});

describe('unknown course', () => {
  test.each(['/course/unknown', '/course/unknown/edit', '/course/unknown/syllabus'])(
    'offers a way back from %s',
    async (route) => {
      const { getPathname } = await renderApp({ route });
      expect(screen.getByText('Course not found')).toBeOnTheScreen();
      await pressButton('Go back');
      expect(getPathname()).toBe('/');
    },
  );
});

describe('deletion', () => {
  test('states what else is deleted', async () => {
    await renderCourseDetail({ topics: [buildTopic(), buildTopic()], slots: [buildSlot()] });
    await pressButton('Delete');
    expect(
      screen.getByText(/^This also deletes 2 topics, 1 timetable slot and 0 notes/),
    ).toBeOnTheScreen();
  });

  test('writes nothing after Cancel', async () => {
    const { storage } = await renderCourseDetail();
    await pressButton('Delete');
    await pressButton('Cancel');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the course open and shows the toast when the write fails', async () => {
    const { storage } = await renderCourseDetail();
    storage.failNextWrite();
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Networking' })).toBeOnTheScreen();
  });
});
