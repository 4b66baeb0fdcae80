import { screen } from '@testing-library/react-native';

import { fillField } from '@test/support/interactions';
import { buildCourse, buildNote } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

describe('note search', () => {
  test('lists only the matching note', async () => {
    const notes = [
      buildNote({ title: 'Subnetting basics' }),
      buildNote({ title: 'Keyword research' }),
    ];
    await renderApp({ route: '/notes', data: { courses: [buildCourse()], notes } });
    await fillField('Search notes', 'subnet');
    expect(screen.getByText('Subnetting basics')).toBeOnTheScreen();
    expect(screen.queryByText('Keyword research')).not.toBeOnTheScreen();
  });
});
