import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/support/interactions';
import {
  buildArchivedCourse,
  buildCourse,
  buildSession,
  buildSettings,
  COURSE_ID,
} from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const sessions = [
  buildSession({ date: '2026-03-08', minutes: 180, courseId: COURSE_ID }),
  buildSession({ date: '2026-03-09', minutes: 60 }),
];

describe('insights', () => {
  test('opens from Study with the streak, the average and the weeks on target', async () => {
    const data = { courses: [buildCourse()], sessions, settings: buildSettings(120) };
    await renderApp({ route: '/study', data });
    await pressButton('Insights');
    expect(screen.getByRole('summary', { name: 'Streak, 2 days' })).toBeOnTheScreen();
    expect(screen.getByRole('summary', { name: 'Weekly average, 2 h' })).toBeOnTheScreen();
    expect(screen.getByRole('summary', { name: 'Targets met, 1 of 2' })).toBeOnTheScreen();
  });

  test('has a heatmap of 12 weeks with a legend', async () => {
    await renderApp({ route: '/insights', data: { courses: [buildCourse()], sessions } });
    expect(screen.getAllByRole('img', { name: /–/ })).toHaveLength(12);
    expect(screen.getByRole('img', { name: '2–8 Mar, 3 h' })).toBeOnTheScreen();
    expect(screen.getByText('Under 1 h')).toBeOnTheScreen();
  });

  test('shows the time by course, archived courses included', async () => {
    await renderApp({ route: '/insights', data: { courses: [buildArchivedCourse()], sessions } });
    expect(screen.getByRole('img', { name: 'NET101, 3 h' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'General, 1 h' })).toBeOnTheScreen();
  });
});
