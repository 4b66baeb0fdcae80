import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { fillField, pressButton } from '@test/support/interactions';
import { buildCourse, buildNote } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const courses = [buildCourse(), buildCourse({ code: 'SEO201' })];
const notes = [
  buildNote({ title: 'Cabling', classDate: '2026-03-02', summary: 'Twisted pairs' }),
  buildNote({ title: 'Keywords', classDate: '2026-03-03', courseId: 'seo201' }),
  buildNote({ title: 'Routing', classDate: '2026-03-04' }),
];

async function openNote(title: string) {
  const app = await renderApp({ route: '/notes', data: { courses, notes } });
  await pressButton(title);
  return app;
}

describe('reading a note', () => {
  test('shows the summary as selectable text', async () => {
    await openNote('Cabling');
    expect(screen.getByText('Twisted pairs')).toHaveProp('selectable', true);
  });

  test.each(['/note/unknown', '/note/unknown/edit', '/note/draft'])(
    'shows "Note not found" at %s',
    async (route) => {
      await renderApp({ route, data: { courses, notes } });
      expect(screen.getByRole('heading', { name: 'Note not found' })).toBeOnTheScreen();
    },
  );
});

describe('moving between the notes of a course', () => {
  test.each([
    ['Next note', 'Cabling', 'Routing'],
    ['Previous note', 'Routing', 'Cabling'],
  ])('"%s" skips other courses and stops at the end', async (name, startTitle, expectedTitle) => {
    await openNote(startTitle);
    await pressButton(name);
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('returns to the list with one Back', async () => {
    const { getPathname } = await openNote('Cabling');
    await pressButton('Next note');
    await pressButton('Back');
    expect(getPathname()).toBe('/notes');
  });

  test('edits the note that is shown, and returns to it', async () => {
    await openNote('Cabling');
    await pressButton('Next note');
    await pressButton('Edit');
    await fillField('Summary', 'Static routes');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Routing' })).toBeOnTheScreen();
    expect(screen.getByText('Static routes')).toBeOnTheScreen();
  });
});

describe('deleting a note', () => {
  test('restores the note at the same index on Undo', async () => {
    const { storage } = await openNote('Keywords');
    await pressButton('Delete');
    expect(screen.getByText('2 notes')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(storage.readValue('notes')).toEqual(notes);
  });

  test('keeps the note open when the write fails', async () => {
    const { storage } = await openNote('Keywords');
    storage.failNextWrite();
    await pressButton('Delete');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Keywords' })).toBeOnTheScreen();
  });
});
