import { screen } from '@testing-library/react-native';

import { fillField, openTab, pickValue, pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import {
  buildCourse,
  buildNote,
  buildSession,
  buildSettings,
  buildSlot,
  buildTopic,
  COURSE_ID,
} from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

async function submitCourse(code: string, name: string, examDate: string) {
  await openTab('Courses');
  await pressButton('Add course');
  await fillField('Course code', code);
  await fillField('Course name', name);
  await pickValue('Exam date', examDate);
  await pressButton('Save');
}

async function returnToDashboard() {
  await pressButton('Back');
  await openTab('Dashboard');
}

describe('countdown and sort order', () => {
  test('stores the code in upper case', async () => {
    const { storage } = await renderApp();
    await submitCourse('net101', 'Networking', '2026-03-20');
    expect(storage.readValue('courses')).toMatchObject([{ code: 'NET101' }]);
  });

  test('shows the days left on the Dashboard', async () => {
    await renderApp();
    await submitCourse('net101', 'Networking', '2026-03-20');
    await returnToDashboard();
    expect(screen.getByText('10 days left')).toBeOnTheScreen();
  });

  test('sorts a passed exam below an upcoming one', async () => {
    await renderApp({ data: { courses: [buildCourse({ examDate: '2026-03-20' })] } });
    await submitCourse('ana140', 'Web Analytics', '2026-03-01');
    await returnToDashboard();
    expect(listControlNames('button', /^(NET101|ANA140)/)).toEqual([
      expect.stringMatching(/^NET101.*10 days left/),
      expect.stringMatching(/^ANA140.*Exam passed/),
    ]);
  });
});

describe('duplicate course code', () => {
  test('blocks the save and shows the message', async () => {
    const { storage } = await renderApp({ data: { courses: [buildCourse()] } });
    await submitCourse('Net101', 'Networks', '2026-03-20');
    expect(screen.getByText('A course with this code already exists')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('topic status cycle', () => {
  async function completeFirstTopic() {
    const topics = ['Subnetting', 'Routing', 'DNS', 'DHCP'].map((title) => buildTopic({ title }));
    const app = await renderApp({
      route: COURSE_ROUTE,
      data: { courses: [buildCourse()], topics },
    });
    await pressButton('Subnetting, Not Started');
    await pressButton('Subnetting, In Progress');
    return app;
  }

  test('completes a topic after two taps', async () => {
    await completeFirstTopic();
    expect(screen.getByRole('button', { name: 'Subnetting, Completed' })).toBeOnTheScreen();
    expect(screen.getByText('1/4 completed')).toBeOnTheScreen();
  });

  test('resets the topic after a third tap', async () => {
    const { storage } = await completeFirstTopic();
    await pressButton('Subnetting, Completed');
    expect(screen.getByText('0/4 completed')).toBeOnTheScreen();
    expect(storage.readValue('topics')[0]).toMatchObject({
      status: 'not_started',
      completedAt: null,
    });
  });
});

describe('cascade delete', () => {
  async function deleteCourseWithRecords() {
    const data = {
      courses: [buildCourse()],
      topics: [buildTopic(), buildTopic({ title: 'Routing' })],
      slots: [buildSlot()],
      notes: [buildNote()],
      sessions: [buildSession({ courseId: COURSE_ID, minutes: 90 })],
      settings: buildSettings(600),
    };
    const app = await renderApp({ route: COURSE_ROUTE, data });
    await pressButton('Delete');
    await pressButton('Delete');
    return app;
  }

  test('removes the topics, the slot and the note', async () => {
    const { storage } = await deleteCourseWithRecords();
    expect(Object.fromEntries(storage.entries)).toMatchObject({
      courses: '[]',
      topics: '[]',
      slots: '[]',
      notes: '[]',
    });
  });

  test('keeps the session as General in the weekly total', async () => {
    await deleteCourseWithRecords();
    await openTab('Study');
    expect(screen.getByText('General')).toBeOnTheScreen();
    expect(screen.getByText('1 h 30 min / 10 h')).toBeOnTheScreen();
  });
});
