import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildTopic } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const DATA = {
  courses: [
    buildCourse({ code: 'SEO110', name: 'Search Basics' }),
    buildCourse({ examDate: '2026-03-20' }),
  ],
  topics: [buildTopic({ status: 'completed' }), buildTopic()],
};
const NET_CARD = 'NET101, Networking, Exam Fri, 20 Mar, 1/2 completed';
const SEO_CARD = 'SEO110, Search Basics, No exam date, No topics';

function listCardNames() {
  return listControlNames('button', /^(NET101|SEO110),/);
}

test('lists courses by code with their exam date and progress', async () => {
  await renderApp({ route: '/courses', data: DATA });
  expect(listCardNames()).toEqual([NET_CARD, SEO_CARD]);
});

test('shows the code, exam date, name and progress on a card', async () => {
  await renderApp({ route: '/courses', data: DATA });
  expect(screen.getByRole('button', { name: NET_CARD })).toHaveTextContent(
    /NET101.*Exam Fri, 20 Mar.*Networking.*1\/2 completed/,
  );
});

test('opens Course Detail from a card', async () => {
  const { getPathname } = await renderApp({ route: '/courses', data: DATA });
  await pressButton(SEO_CARD);
  expect(getPathname()).toBe('/course/seo110');
});

test('lists only the courses that match the search', async () => {
  await renderApp({ route: '/courses', data: DATA });
  await fillField('Search courses', 'basics');
  expect(listCardNames()).toEqual([SEO_CARD]);
});

test('offers to clear a search without results', async () => {
  await renderApp({ route: '/courses', data: DATA });
  await fillField('Search courses', 'chemistry');
  await pressButton('Show all courses');
  expect(listCardNames()).toEqual([NET_CARD, SEO_CARD]);
});
