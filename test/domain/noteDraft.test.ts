import { isDraftSaved, isNoteDraft } from '@/domain/noteDraft';
import { buildNote, buildNoteDraft } from '@test/support/recordBuilders';

const note = buildNote();

test.each([
  ['a new note that is not written', 'new', null, false],
  ['a new note that is written', note.id, null, true],
  ['an edit of the current version', note.id, note.updatedAt, false],
  ['an edit of another version', note.id, '2026-02-01T08:00:00.000Z', true],
  ['an edit of a deleted note', 'deleted', note.updatedAt, false],
])('isDraftSaved classifies the draft of %s', (_name, noteId, baseUpdatedAt, expected) => {
  expect(isDraftSaved(buildNoteDraft({ noteId, baseUpdatedAt }), [note])).toBe(expected);
});

describe('isNoteDraft', () => {
  const draft = buildNoteDraft();

  test('accepts input without a course or title', () => {
    expect(isNoteDraft({ ...draft, input: { ...draft.input, courseId: '', title: '' } })).toBe(
      true,
    );
  });

  test.each([{ noteId: '' }, { baseUpdatedAt: '' }, { input: null }])('rejects %p', (fields) => {
    expect(isNoteDraft({ ...draft, ...fields })).toBe(false);
  });

  test.each([{ courseId: null }, { classDate: '2026-02-30' }, { title: 1 }, { summary: null }])(
    'rejects input with %p',
    (fields) => {
      expect(isNoteDraft({ ...draft, input: { ...draft.input, ...fields } })).toBe(false);
    },
  );
});
