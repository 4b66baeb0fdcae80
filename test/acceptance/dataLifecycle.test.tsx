import { screen } from '@testing-library/react-native';

import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { fillField, openTab, pressButton, pressControl } from '@test/support/interactions';
import { relaunchApp, renderApp } from '@test/support/renderApp';

const EMPTY_TAB_TEXTS = {
  Dashboard: 'Add your first course',
  Courses: 'No courses yet',
  Timetable: '0 classes a week',
  Notes: 'No notes yet',
  Study: 'No sessions this week',
};

async function expectTabTexts(textsByTab: Record<string, string>) {
  for (const [tabName, text] of Object.entries(textsByTab)) {
    await openTab(tabName);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
}

async function enterOneOfEachRecord() {
  await pressButton('Add your first course');
  await fillField('Course code', 'NET101');
  await fillField('Course name', 'Networking');
  await pressButton('Save');

  await pressButton('Add topic');
  await fillField('Topic title', 'Subnetting');
  await pressButton('Save topic');

  await pressButton('Add class');
  await pressControl('checkbox', 'Monday');
  await pressButton('Save');

  await pressButton('Add note');
  await fillField('Title', 'Subnetting basics');
  await pressButton('Save');

  await pressButton('Back');
  await openTab('Study');
  await pressButton('Add session');
  await fillField('Minutes', '45');
  await fillField('Note', 'Past papers');
  await pressButton('Save');
}

describe('launch on fresh install', () => {
  test('shows every tab empty', async () => {
    await renderApp();
    await expectTabTexts(EMPTY_TAB_TEXTS);
  });
});

describe('data persists offline', () => {
  test('shows every record after a relaunch', async () => {
    const { storage } = await renderApp();
    await enterOneOfEachRecord();
    await relaunchApp(storage);
    await expectTabTexts({
      Courses: '0/1 completed',
      Timetable: 'NET101 · Lecture',
      Notes: 'Subnetting basics',
      Study: 'Tue · Past papers',
    });
  });
});

describe('delete all data', () => {
  async function deleteAllData() {
    const app = await renderApp({ data: POPULATED_DATA });
    await pressButton('Settings');
    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete');
    return app;
  }

  test('returns every tab to its empty state', async () => {
    await deleteAllData();
    await expectTabTexts(EMPTY_TAB_TEXTS);
  });

  test('clears every key', async () => {
    const { storage } = await deleteAllData();
    expect(storage.entries.size).toBe(0);
  });
});
