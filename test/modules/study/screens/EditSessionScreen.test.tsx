import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, selectCourse } from '@test/support/interactions';
import {
  buildArchivedCourse,
  buildCourse,
  buildSession,
  COURSE_ID,
} from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const session = buildSession({ minutes: 23 * 60, courseId: COURSE_ID });

async function openForm(course = buildCourse()) {
  const app = await renderApp({
    route: '/study',
    data: { courses: [course], sessions: [session] },
  });
  await pressButton('NET101, Tue');
  return app;
}

describe('editing a session', () => {
  test('does not count the session against its own 24 h limit', async () => {
    const { storage } = await openForm();
    await fillField('Hours', '24');
    await pressButton('Save');
    expect(storage.readValue('sessions')).toEqual([{ ...session, minutes: 1440 }]);
  });

  test('changes an archived course to General', async () => {
    const { storage } = await openForm(buildArchivedCourse());
    await selectCourse('General');
    await pressButton('Save');
    expect(storage.readValue('sessions')).toEqual([{ ...session, courseId: null }]);
  });

  test('shows "Session not found" for an unknown sessionId', async () => {
    await renderApp({ route: '/session/unknown' });
    expect(screen.getByRole('heading', { name: 'Session not found' })).toBeOnTheScreen();
  });
});

describe('deleting a session', () => {
  test('restores the same session on Undo', async () => {
    const { storage } = await openForm();
    await pressButton('Delete');
    expect(screen.getByText('No sessions this week')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(storage.readValue('sessions')).toEqual([session]);
  });

  test('says why Undo fails once the day is full', async () => {
    const { storage } = await openForm();
    await pressButton('Delete');
    await pressButton('Add session');
    await pressControl('radio', '2 h');
    await pressButton('Save');
    await pressButton('Undo');
    expect(screen.getByRole('alert', { name: /more than 24 h on this day/i })).toBeOnTheScreen();
    expect(storage.readValue('sessions')).toMatchObject([{ minutes: 120 }]);
  });
});
