import { screen } from '@testing-library/react-native';

import { addCourse, fillField, pressButton, pressButtonTwice } from '@test/support/interactions';
import { buildCourse, buildNote, buildNoteDraft } from '@test/support/recordBuilders';
import { relaunchApp, renderApp } from '@test/support/renderApp';

const BANNER_NAME = /^Continue your unsaved note/;
const courses = [buildCourse()];
const note = buildNote({ id: 'edited', summary: 'Original' });

async function startNewNote() {
  const app = await renderApp({ route: '/notes', data: { courses } });
  await pressButton('Add note');
  await fillField('Title', 'Routing');
  await fillField('Summary', 'Static routes');
  return app;
}

async function startEditingNote() {
  const app = await renderApp({ route: '/note/edited/edit', data: { courses, notes: [note] } });
  await fillField('Summary', 'Revised');
  return app;
}

describe('draft of a new note', () => {
  test('is stored without rewriting the notes', async () => {
    const { storage } = await startNewNote();
    expect(new Set(storage.writtenKeys)).toEqual(new Set(['noteDraft']));
  });

  test('is offered after a kill and can be saved', async () => {
    const { storage } = await startNewNote();
    await relaunchApp(storage, { route: '/notes' });
    await pressButton(BANNER_NAME);
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([
      { title: 'Routing', summary: 'Static routes' },
    ]);
    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('is not offered after a kill just after Save', async () => {
    const { storage } = await startNewNote();
    storage.failAllWrites(1);
    await pressButton('Save');
    await relaunchApp(storage, { route: '/notes' });
    expect(screen.getByText('1 note')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BANNER_NAME })).not.toBeOnTheScreen();
  });

  test('is removed when the restored form is discarded', async () => {
    const { storage, getPathname } = await renderApp({
      route: '/notes',
      data: { courses, noteDraft: buildNoteDraft() },
    });
    await pressButton(BANNER_NAME);
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(storage.readValue('noteDraft')).toBeNull();
    expect(getPathname()).toBe('/notes');
  });
});

describe('draft of an edited note', () => {
  test('replaces that note when it is saved after a kill', async () => {
    const { storage } = await startEditingNote();
    await relaunchApp(storage, { route: '/notes' });
    await pressButton(BANNER_NAME);
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([{ id: 'edited', summary: 'Revised' }]);
  });

  test('is offered when the note is edited again after a kill', async () => {
    const { storage } = await startEditingNote();
    await relaunchApp(storage, { route: '/note/edited' });
    await pressButton('Edit');
    await pressButton('Continue writing');
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Revised');
  });

  test('is removed when the edits are reverted', async () => {
    const { storage } = await startEditingNote();
    await fillField('Summary', 'Original');
    expect(storage.readValue('noteDraft')).toBeNull();
  });
});

describe('draft whose course was deleted', () => {
  test('keeps its text and asks for a course', async () => {
    const data = {
      courses: [buildCourse({ code: 'SEO201' }), buildCourse({ code: 'WEB110' })],
      noteDraft: buildNoteDraft(),
    };
    await renderApp({ route: '/note/draft', data });
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Choose a course' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Summary')).toHaveDisplayValue('Static routes');
  });

  test('can be saved to a new course when no course is left', async () => {
    const { storage } = await renderApp({
      route: '/note/draft',
      data: { noteDraft: buildNoteDraft() },
    });
    await addCourse('WEB110', 'Web design');
    await pressButton('Back');
    await pressButton('Save');
    expect(storage.readValue('notes')).toMatchObject([{ summary: 'Static routes' }]);
  });

  test.each([
    ['/note/draft', 'Note not found'],
    ['/note/new', 'New note'],
  ])(
    'is not offered again at %s once it is saved from the new course',
    async (route, expectedHeading) => {
      await renderApp({ route, data: { noteDraft: buildNoteDraft() } });
      await addCourse('WEB110', 'Web design');
      await pressButton('Add note');
      await pressButton('Continue writing');
      await fillField('Summary', 'Static and dynamic routes');
      await pressButton('Save');
      await pressButton('Back');
      expect(screen.queryByDisplayValue('Static routes')).not.toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
    },
  );

  test('can be discarded when no course is left', async () => {
    const { storage, getPathname } = await renderApp({
      route: '/notes',
      data: { noteDraft: buildNoteDraft() },
    });
    await pressButton(BANNER_NAME);
    await pressButton('Discard');
    expect(storage.readValue('noteDraft')).toBeNull();
    expect(getPathname()).toBe('/notes');
  });
});

describe('a second form while a draft exists', () => {
  const noteDraft = buildNoteDraft();

  function openSecondForm() {
    return renderApp({ route: '/note/new', data: { courses, noteDraft } });
  }

  test('leaves the draft unchanged on Back', async () => {
    const { storage } = await openSecondForm();
    await pressButton('Back');
    expect(storage.readValue('noteDraft')).toEqual(noteDraft);
  });

  test('opens the draft without a question when "Continue writing" is tapped twice', async () => {
    await openSecondForm();
    await pressButtonTwice('Continue writing');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Routing');
    expect(screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
  });

  test('opens blank once the draft is discarded', async () => {
    const { storage } = await openSecondForm();
    await pressButton('Discard');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(storage.readValue('noteDraft')).toBeNull();
  });

  test('does not open when discarding the draft fails', async () => {
    const { storage } = await openSecondForm();
    storage.failNextWrite();
    await pressButton('Discard');
    expect(screen.getByRole('heading', { name: 'You have an unsaved note' })).toBeOnTheScreen();
  });
});
