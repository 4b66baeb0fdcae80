import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import {
  buildArchivedCourse,
  buildCourse,
  buildNote,
  buildSession,
  buildSlot,
  buildTopic,
  COURSE_ID,
} from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

async function archiveCourse() {
  const app = await renderCourseDetail({
    courses: [
      buildCourse({ examDate: '2026-03-20' }),
      buildCourse({ code: 'SEO110', name: 'Search Basics' }),
    ],
    topics: [buildTopic({ status: 'in_progress' })],
    slots: [buildSlot(), buildSlot({ courseId: 'seo110' })],
    notes: [buildNote()],
    sessions: [buildSession({ courseId: COURSE_ID })],
  });
  await pressButton('Archive');
  return app;
}

async function returnToTab(name: string) {
  await pressButton('Back');
  await openTab(name);
}

test('removes the exam, classes and topics from the Dashboard', async () => {
  await archiveCourse();
  await returnToTab('Dashboard');
  expect(listControlNames('button', /NET101/)).toEqual([]);
  expect(screen.getByRole('button', { name: /^All topics, No topics/ })).toBeOnTheScreen();
});

test('removes the classes and their overlap warnings from the timetable', async () => {
  await archiveCourse();
  await returnToTab('Timetable');
  expect(screen.getByText('Search Basics')).toBeOnTheScreen();
  expect(screen.queryAllByText(/NET101/)).toHaveLength(0);
});

test('shows no overlap warning in Slot Form', async () => {
  await archiveCourse();
  await returnToTab('Timetable');
  await pressButton(/^SEO110,/);
  expect(screen.getByLabelText('Room')).toBeOnTheScreen();
  expect(screen.queryByText(/Overlaps/)).not.toBeOnTheScreen();
});

test.each(['/slot/new', '/note/new', '/session/new'])(
  'omits the course from the picker of %s',
  async (route) => {
    await renderApp({
      route,
      data: { courses: [buildArchivedCourse(), buildCourse({ code: 'SEO110' })] },
    });
    await pressButton('Course');
    expect(listControlNames('radio', /^(NET101|SEO110)/)).toEqual([
      expect.stringMatching(/^SEO110/),
    ]);
  },
);

test('keeps the notes searchable', async () => {
  await archiveCourse();
  await returnToTab('Notes');
  await fillField('Search notes', 'subnet');
  expect(screen.getByRole('button', { name: /^Subnetting basics, NET101/ })).toBeOnTheScreen();
});

test('keeps the label of the study sessions', async () => {
  await archiveCourse();
  await returnToTab('Study');
  expect(screen.getByRole('button', { name: /^NET101/ })).toBeOnTheScreen();
});

test('keeps the code taken', async () => {
  await renderApp({ route: '/course/new', data: { courses: [buildArchivedCourse()] } });
  await fillField('Course code', 'net101');
  await pressButton('Save');
  expect(screen.getByText('A course with this code already exists')).toBeOnTheScreen();
});

test('lists the course under "Archived"', async () => {
  await archiveCourse();
  await returnToTab('Courses');
  const labels = screen.getAllByText(/^(NET101|SEO110|Archived)$/);
  expect(labels.map((label) => label.props.children)).toEqual(['SEO110', 'Archived', 'NET101']);
});

test.each(['Restore', 'Undo'])(
  'returns the course to the Dashboard after %s',
  async (buttonName) => {
    await archiveCourse();
    await pressButton(buttonName);
    await returnToTab('Dashboard');
    expect(listControlNames('button', /NET101/)).toEqual([
      expect.stringContaining('10 days left'),
      expect.stringContaining('Tuesday 09:00'),
      'Subnetting, NET101',
    ]);
  },
);
