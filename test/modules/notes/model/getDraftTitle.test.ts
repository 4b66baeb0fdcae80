import { getDraftTitle } from '@/modules/notes/model/getDraftTitle';
import { buildNote, buildNoteDraft } from '@test/support/recordBuilders';

describe('getDraftTitle', () => {
  test.each([
    [' Routing ', 'Routing'],
    ['  ', 'Untitled'],
  ])('converts %j to %j', (title, expected) => {
    expect(getDraftTitle(buildNoteDraft({ input: buildNote({ title }) }))).toBe(expected);
  });
});
