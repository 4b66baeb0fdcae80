import type { StoredData } from '@/storage/storedData';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { freezeClock, NOW } from '@test/support/freezeClock';
import { createTestStore, launchStore } from '@test/support/launchStore';
import { buildCourse, buildNote, buildNoteDraft, COURSE_ID } from '@test/support/recordBuilders';

const note = buildNote();
const newDraft = buildNoteDraft();
const editDraft = buildNoteDraft({ noteId: note.id, baseUpdatedAt: note.updatedAt });

freezeClock();

function createNoteStore(data: Partial<StoredData> = {}) {
  return createTestStore({ courses: [buildCourse()], ...data });
}

describe('saveNote', () => {
  test('creates a normalized note with the current time', () => {
    const { actions, getState } = createNoteStore();

    actions.saveNote('new', buildNote({ title: ' DNS ' }));

    expect(getState().notes).toEqual([
      buildNote({ id: 'new', title: 'DNS', createdAt: NOW, updatedAt: NOW }),
    ]);
  });

  test('keeps createdAt in an update', () => {
    const { actions, getState } = createNoteStore({ notes: [note] });

    actions.saveNote(note.id, { ...note, title: 'DNS' });

    expect(getState().notes).toEqual([{ ...note, title: 'DNS', updatedAt: NOW }]);
  });

  test('saves one note when called twice', () => {
    const { actions, getState } = createNoteStore();

    actions.saveNote('new', note);
    actions.saveNote('new', note);

    expect(getState().notes).toHaveLength(1);
  });

  test('keeps the draft of another note', () => {
    const { actions, getState } = createNoteStore({ noteDraft: newDraft });

    actions.saveNote('other', note);

    expect(getState().noteDraft).toEqual(newDraft);
  });
});

describe.each([
  ['a new note', newDraft],
  ['an edited note', editDraft],
])('the draft of %s', (_name, draft) => {
  function createDraftStore() {
    return createNoteStore({ notes: [note], noteDraft: draft });
  }

  /** Saves the note, fails to remove the `noteDraft` key, and relaunches. */
  function launchWithStaleDraft() {
    const { actions, storage } = createDraftStore();
    storage.failNextWrite(1);
    actions.saveNote(draft.noteId, draft.input);
    return launchStore(storage);
  }

  test('survives a relaunch', () => {
    const { actions, reloadData } = createNoteStore({ notes: [note] });

    actions.saveNoteDraft(draft);

    expect(reloadData().noteDraft).toEqual(draft);
  });

  test('is removed by saveNote', () => {
    const { actions, storage } = createDraftStore();

    actions.saveNote(draft.noteId, draft.input);

    expect(storage.get('noteDraft')).toBeUndefined();
  });

  test('is removed by discardNoteDraft', () => {
    const { actions, storage } = createDraftStore();

    actions.discardNoteDraft();

    expect(storage.get('noteDraft')).toBeUndefined();
  });

  test('is rejected when a delayed autosave follows saveNote', () => {
    const { actions, getState } = createDraftStore();
    actions.saveNote(draft.noteId, draft.input);

    expect(actions.saveNoteDraft(draft).status).toBe('invalid');
    expect(getState().noteDraft).toBeNull();
  });

  test('does not hide the toast of a failed saveNote when it is autosaved', () => {
    const { actions, storage, getState } = createDraftStore();
    storage.failNextWrite();
    actions.saveNote(draft.noteId, draft.input);

    actions.saveNoteDraft(draft);

    expect(getState().toast?.message).toBe(SAVE_FAILURE_MESSAGE);
  });

  test('does not load again when it is stale and its note is deleted', () => {
    const { actions, reloadData } = launchWithStaleDraft();

    actions.deleteNote(draft.noteId);

    expect(reloadData().noteDraft).toBeNull();
  });

  test('does not load again when it is stale and its course is deleted', () => {
    const { actions, reloadData } = launchWithStaleDraft();

    actions.deleteCourse(COURSE_ID);

    expect(reloadData().noteDraft).toBeNull();
  });
});

describe('a draft that begins between deleteNote and Undo', () => {
  const draft = buildNoteDraft({ noteId: note.id });

  function deleteNoteAndSaveDraft() {
    const store = createNoteStore({ notes: [note] });
    store.actions.deleteNote(note.id);
    store.actions.saveNoteDraft(draft);
    return store;
  }

  test('loads together with the restored note', () => {
    const { pressUndo, reloadData } = deleteNoteAndSaveDraft();

    pressUndo();

    expect(reloadData()).toMatchObject({ notes: [note], noteDraft: { input: draft.input } });
  });

  test('can be continued after Undo', () => {
    const { actions, pressUndo, reloadData } = deleteNoteAndSaveDraft();
    const input = { ...draft.input, summary: 'Dynamic routes' };
    pressUndo();

    actions.saveNoteDraft({ ...draft, input });

    expect(reloadData().noteDraft?.input).toEqual(input);
  });

  test.each([0, 1])('is kept when write %i of Undo fails', (writeIndex) => {
    const { storage, getData, pressUndo, reloadData } = deleteNoteAndSaveDraft();
    storage.failNextWrite(writeIndex);

    pressUndo();

    expect(getData()).toMatchObject({ notes: [], noteDraft: { input: draft.input } });
    expect(reloadData()).toEqual(getData());
  });
});
