import { screen } from '@testing-library/react-native';

import { createRange } from '@/lib/arrays';
import type { StoredData } from '@/storage/storedData';
import { FONT_FAMILY } from '@/theme/typography';
import { fillField, pressButton, pressControl, selectCourse } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildArchivedCourse, buildCourse, buildNote } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const courses = [buildCourse(), buildCourse({ code: 'SEO201', name: 'Search basics' })];
const notes = [
  buildNote({ title: 'Subnetting basics', classDate: '2025-12-01', summary: 'Borrow host bits' }),
  buildNote({ title: 'Keyword research', classDate: '2026-03-09', courseId: 'seo201' }),
];

function openNotes(data: Partial<StoredData> = {}) {
  return renderApp({ route: '/notes', data: { courses, notes, ...data } });
}

function listNoteNames() {
  return listControlNames('button', /, (NET101|SEO201), /);
}

describe('list', () => {
  test('shows the newest note first, with the year of a date in another year', async () => {
    await openNotes();
    expect(listNoteNames()).toEqual([
      'Keyword research, SEO201, Mon, 9 Mar',
      'Subnetting basics, NET101, Mon, 1 Dec 2025',
    ]);
  });

  test('shows the course code, date, title and preview on a card', async () => {
    await openNotes();
    expect(screen.getByRole('button', { name: /^Subnetting basics/ })).toHaveTextContent(
      /NET101.*Mon, 1 Dec 2025.*Subnetting basics.*Borrow host bits/,
    );
  });

  test('mounts about one screen of rows for 2,000 notes', async () => {
    await openNotes({ notes: createRange(0, 2000).map(() => buildNote({ title: 'Routing' })) });
    expect(screen.getByText('2,000 notes')).toBeOnTheScreen();
    // The mocked viewport holds 14 rows, and the list mounts a few more beyond its edge.
    expect(screen.getAllByText('Routing').length).toBeLessThanOrEqual(25);
  });
});

describe('course filter', () => {
  test('lists only the notes of the chosen course', async () => {
    await openNotes();
    await pressControl('radio', 'SEO201');
    expect(listNoteNames()).toEqual(['Keyword research, SEO201, Mon, 9 Mar']);
    expect(screen.getByText('1 of 2 notes')).toBeOnTheScreen();
  });

  test('preselects the chosen course in a new note', async () => {
    await openNotes();
    await pressControl('radio', 'SEO201');
    await pressButton('Add note');
    expect(screen.getByRole('button', { name: 'Course' })).toHaveAccessibilityValue({
      text: /^SEO201/,
    });
  });

  test('stays on All when a course that lost its last note gets a new one', async () => {
    await openNotes();
    await pressControl('radio', 'SEO201');
    await pressButton(/^Keyword research/);
    await pressButton('Delete');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    await pressButton('Add note');
    await selectCourse('SEO201');
    await fillField('Title', 'Backlinks');
    await pressButton('Save');
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  });
});

describe('search', () => {
  test('highlights matches in the title and the preview', async () => {
    await openNotes();
    await fillField('Search notes', 'HOST subnet');
    expect(screen.getByText('Subnet')).toHaveStyle({ fontFamily: FONT_FAMILY.semiBold });
    expect(screen.getByText('host')).toHaveStyle({ fontFamily: FONT_FAMILY.semiBold });
  });

  test('starts the two-line preview near the first match', async () => {
    await openNotes({
      notes: [buildNote({ summary: `${'Earlier text. '.repeat(50)}The gateway` })],
    });
    await fillField('Search notes', 'gateway');
    expect(screen.getByText(/^….{0,24}gateway$/)).toHaveProp('numberOfLines', 2);
  });

  test('finds the notes of an archived course', async () => {
    await openNotes({ courses: [buildCourse(), buildArchivedCourse({ code: 'SEO201' })] });
    await fillField('Search notes', 'keyword');
    expect(listNoteNames()).toEqual(['Keyword research, SEO201, Mon, 9 Mar']);
  });

  test('offers to clear the query and the filter when nothing matches both', async () => {
    await openNotes();
    await pressControl('radio', 'SEO201');
    await fillField('Search notes', 'subnet');
    await pressButton('Show all notes');
    expect(listNoteNames()).toHaveLength(2);
  });
});
