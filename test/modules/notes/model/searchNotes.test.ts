import { parseSearchTerms } from '@/lib/textSearch';
import { searchNotes } from '@/modules/notes/model/searchNotes';
import { buildNote } from '@test/support/recordBuilders';

const notes = [
  buildNote({ title: 'Subnetting', summary: 'Apply the mask' }),
  buildNote({ title: 'C++ basics' }),
  buildNote({ title: 'Functions', summary: 'Call main()' }),
  buildNote({ title: 'Vidéo' }),
  buildNote({ title: 'СЕТИ' }),
];

function searchTitles(query: string) {
  return searchNotes(notes, parseSearchTerms(query)).map((note) => note.title);
}

describe('searchNotes', () => {
  test.each([
    ['c++', 'C++ basics'],
    ['(', 'Functions'],
    [' SUBNET ', 'Subnetting'],
    ['mask subnet', 'Subnetting'],
    ['video', 'Vidéo'],
    ['сети', 'СЕТИ'],
  ])('matches %j to %j only', (query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle]);
  });

  test('requires every term', () => {
    expect(searchTitles('subnet video')).toEqual([]);
  });

  test('returns every note without terms', () => {
    expect(searchNotes(notes, [])).toEqual(notes);
  });

  test('searches the new text of an edited note', () => {
    const note = buildNote({ summary: 'Switches' });
    searchNotes([note], ['routers']);
    expect(searchNotes([{ ...note, summary: 'Routers' }], ['routers'])).toHaveLength(1);
  });
});
