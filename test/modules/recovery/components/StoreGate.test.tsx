import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { openTab, pressButton } from '@test/support/interactions';
import { MemoryStorage } from '@test/support/MemoryStorage';
import { buildCourse, buildPreferences } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

const CORRUPT_TEXT = '[{"id":';

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function expectStoredCourse() {
  await openTab('Courses');
  expect(screen.getByRole('button', { name: /^NET101/ })).toBeOnTheScreen();
}

function createStorage() {
  return new MemoryStorage({
    courses: [buildCourse()],
    preferences: buildPreferences({ appearance: 'dark' }),
  });
}

function launchWithText(key: string, text: string) {
  const storage = createStorage();
  storage.entries.set(key, text);
  return renderApp({ storage });
}

describe('corrupt data', () => {
  test('says what goes and what stays', async () => {
    await launchWithText('notes', CORRUPT_TEXT);
    expect(screen.root).toHaveTextContent(
      /What goes.*Your notes, which cannot be read.*What stays.*1 course/,
    );
  });

  test('follows the stored appearance', async () => {
    const { services } = await launchWithText('notes', CORRUPT_TEXT);
    expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('opens with the readable records after "Reset data"', async () => {
    await launchWithText('notes', CORRUPT_TEXT);
    await pressButton('Reset data');
    await expectStoredCourse();
  });

  test('keeps a backup after "Reset data"', async () => {
    const { storage } = await launchWithText('notes', CORRUPT_TEXT);
    await pressButton('Reset data');
    expect(storage.get('backup.notes')).toBe(JSON.stringify([CORRUPT_TEXT]));
  });
});

describe('a failed reset', () => {
  async function failReset() {
    const { storage } = await launchWithText('notes', CORRUPT_TEXT);
    storage.failAllWrites();
    await pressButton('Reset data');
    return storage;
  }

  test('shows the save failure', async () => {
    await failReset();
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('succeeds when it is repeated with working storage', async () => {
    const storage = await failReset();
    storage.allowWrites();
    await pressButton('Reset data');
    await expectStoredCourse();
  });
});

describe('data from a newer version', () => {
  test('asks for an update', async () => {
    await launchWithText('schemaVersion', '2');
    expectHeading('Update Syllamint');
  });

  test('leaves the data untouched', async () => {
    const { storage } = await launchWithText('schemaVersion', '2');
    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('storage that fails to open', () => {
  async function launchWithOneFailure() {
    const openStorage = jest.fn(createStorage).mockImplementationOnce(() => {
      throw new Error('Simulated open failure');
    });
    await renderApp({ services: { openStorage } });
  }

  test('shows the failure screen', async () => {
    await launchWithOneFailure();
    expectHeading('Could not open your data');
  });

  test('opens after "Try again"', async () => {
    await launchWithOneFailure();
    await pressButton('Try again');
    await expectStoredCourse();
  });
});

describe('a render error', () => {
  function ThrowingPicker(): never {
    throw new Error('Simulated render error');
  }

  async function causeRenderError() {
    await renderApp({
      route: '/courses',
      storage: createStorage(),
      services: { DateTimePicker: ThrowingPicker },
    });
    await pressButton('Add course');
    // React logs the error that a boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await pressButton('Exam date');
  }

  test('shows the failure screen', async () => {
    await causeRenderError();
    expectHeading('Something went wrong');
  });

  test('opens with the stored records after "Try again"', async () => {
    await causeRenderError();
    await pressButton('Try again');
    await expectStoredCourse();
  });
});
