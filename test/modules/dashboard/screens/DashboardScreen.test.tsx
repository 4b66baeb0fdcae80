import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/theme/colors';
import { openTab, pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import {
  buildArchivedCourse,
  buildCourse,
  buildSession,
  buildSettings,
  buildTopic,
} from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const DATA = {
  courses: [buildCourse({ examDate: '2026-03-20' }), buildCourse({ code: 'SEO110' })],
  topics: [
    buildTopic({ status: 'in_progress' }),
    buildTopic({ title: 'Routing' }),
    buildTopic({ courseId: 'seo110', title: 'Keywords', status: 'completed' }),
  ],
};

describe('exams', () => {
  test('shows a card with the pace for each course that has an exam date', async () => {
    await renderApp({ data: DATA });
    expect(listControlNames('button', /^(NET101|SEO110),/)).toEqual([
      'NET101, Networking, Fri, 20 Mar, 10 days left, 2 topics left · 2 a week to finish',
    ]);
  });

  test('shows the name, code, exam date and countdown on a card', async () => {
    await renderApp({ data: DATA });
    expect(screen.getByRole('button', { name: /^NET101,/ })).toHaveTextContent(
      /Networking.*NET101.*Fri, 20 Mar.*10 days left/,
    );
  });

  test('shows an exam today as urgent and a passed one as muted', async () => {
    const courses = [
      buildCourse({ examDate: '2026-03-10' }),
      buildCourse({ code: 'SEO110', examDate: '2026-03-09' }),
    ];
    await renderApp({ data: { courses } });
    expect(screen.getByText('Today')).toHaveStyle({ color: LIGHT_COLORS.foreground.danger });
    expect(screen.getByText('Exam passed')).toHaveStyle({ color: LIGHT_COLORS.foreground.muted });
  });

  test('shows three cards until "Show all" is pressed', async () => {
    const courses = [1, 2, 3, 4].map((index) =>
      buildCourse({ code: `NET10${index}`, examDate: '2026-03-20' }),
    );
    await renderApp({ data: { courses } });
    expect(screen.getAllByText('10 days left')).toHaveLength(3);
    await pressButton('Show all 4');
    expect(screen.getAllByText('10 days left')).toHaveLength(4);
  });
});

describe('progress', () => {
  test('shows the completion of the topics of all courses', async () => {
    await renderApp({ data: DATA });
    expect(screen.getByRole('button', { name: /^All topics, 1\/3, 33%/ })).toBeOnTheScreen();
  });

  test.each([
    [60, 0, /^This week, 1 h, Set a weekly target$/],
    [599, 600, /^This week, .*, 99%/],
    [720, 600, /^This week, .*, 100%, \+2 h over target$/],
  ])('describes %i minutes against a target of %i', async (minutes, targetMinutes, name) => {
    await renderApp({
      data: {
        ...DATA,
        sessions: [buildSession({ minutes })],
        settings: buildSettings(targetMinutes),
      },
    });
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('fills the weekly bar to the logged percentage', async () => {
    const sessions = [buildSession({ minutes: 240 })];
    await renderApp({ data: { ...DATA, sessions, settings: buildSettings(600) } });
    expect(screen.getByRole('progressbar', { name: 'This week' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('opens Study at the current week', async () => {
    await renderApp({ route: '/study', data: DATA });
    await pressButton('Previous week');
    await openTab('Dashboard');
    await pressButton(/^This week,/);
    expect(screen.getByText('This week · 9–15 Mar')).toBeOnTheScreen();
  });
});

describe('continue studying', () => {
  test('keeps a topic visible after its chip is tapped', async () => {
    await renderApp({ data: DATA });
    await pressButton('Subnetting, In Progress');
    expect(screen.getByRole('button', { name: 'Subnetting, Completed' })).toBeOnTheScreen();
  });

  test('removes a completed topic on return from its course', async () => {
    await renderApp({ data: DATA });
    await pressButton('Subnetting, In Progress');
    await pressButton('Subnetting, NET101');
    await pressButton('Back');
    expect(screen.getByText('Exams')).toBeOnTheScreen();
    expect(screen.queryByText('Continue studying')).not.toBeOnTheScreen();
  });
});

describe('without an active course', () => {
  test('shows the empty state once the last course is deleted', async () => {
    await renderApp({ data: { courses: [buildCourse({ examDate: '2026-03-20' })] } });
    await pressButton(/^NET101,/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByRole('button', { name: 'Add your first course' })).toBeOnTheScreen();
  });

  test('offers a new term when every course is archived', async () => {
    await renderApp({ data: { courses: [buildArchivedCourse()] } });
    expect(screen.getByText('Ready for a new term')).toBeOnTheScreen();
  });
});
