import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { DARK_COLORS } from '@/theme/colors';
import { fillField, openTab, pressButton, pressControl } from '@test/support/interactions';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';
import { relaunchApp, renderApp } from '@test/support/renderApp';

const DATA = {
  courses: [buildCourse()],
  slots: [buildSlot({ startTime: '14:00', endTime: '15:30' })],
};

async function openSettings() {
  const app = await renderApp({ data: DATA });
  await pressButton('Settings');
  return app;
}

async function chooseOption(settingName: string, optionName: RegExp) {
  await pressButton(settingName);
  await pressControl('radio', optionName);
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

test('explains that data stays on the phone', async () => {
  await openSettings();
  expect(screen.getByText(/^Everything you enter stays on this phone/)).toBeOnTheScreen();
});

test('shows the weekly target after it is set', async () => {
  await openSettings();
  await pressButton('Weekly target');
  await fillField('Hours per week', '7,5');
  await pressButton('Save');
  expect(getButton('Weekly target')).toHaveAccessibilityValue({ text: '7 h 30 min' });
});

describe('appearance', () => {
  test('applies Dark to other screens and to native controls', async () => {
    const { services } = await openSettings();
    await chooseOption('Appearance', /^Dark/);
    await pressButton('Back');
    expect(screen.getByText('Good morning')).toHaveStyle({ color: DARK_COLORS.foreground.text });
    expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('keeps the choice after a relaunch', async () => {
    const { storage } = await openSettings();
    await chooseOption('Appearance', /^Dark/);
    await relaunchApp(storage);
    expect(screen.getByText('Good morning')).toHaveStyle({ color: DARK_COLORS.foreground.text });
  });

  test('keeps the previous choice and shows the toast when the write fails', async () => {
    const { storage } = await openSettings();
    storage.failNextWrite();
    await chooseOption('Appearance', /^Dark/);
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getButton('Appearance')).toHaveAccessibilityValue({ text: 'System' });
  });
});

describe('12-hour time format', () => {
  beforeEach(async () => {
    await openSettings();
    await chooseOption('Time format', /^12-hour/);
    await pressButton('Back');
  });

  test('applies to the Dashboard', () => {
    expect(screen.getByText('2:00 PM')).toBeOnTheScreen();
  });

  test('applies to Course Detail and Slot Form', async () => {
    await pressButton(/^NET101,/);
    await pressButton('Tuesday 2:00 PM–3:30 PM');
    expect(getButton('Start time')).toHaveTextContent(/2:00\sPM/);
  });

  test('applies to the timetable list', async () => {
    await openTab('Timetable');
    expect(screen.getByText('2:00 PM')).toBeOnTheScreen();
  });

  test('applies to the week grid', async () => {
    await openTab('Timetable');
    await pressControl('radio', 'Week');
    expect(getButton(/^NET101,.*2:00\sPM/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/14:00/, { includeHiddenElements: true })).toHaveLength(0);
  });
});

describe('delete all data', () => {
  async function typeConfirmation(text: string) {
    const app = await openSettings();
    await pressButton('Delete all data');
    await fillField('Type DELETE to confirm', text);
    return app;
  }

  test.each(['', 'delete'])('rejects the confirmation "%s"', async (text) => {
    const { storage } = await typeConfirmation(text);
    await pressButton('Delete');
    expect(screen.getByText('Type DELETE in capital letters')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('writes nothing after Cancel', async () => {
    const { storage } = await typeConfirmation('DELETE');
    await pressButton('Cancel');
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the dialog and shows the toast when the write fails', async () => {
    const { storage } = await typeConfirmation('DELETE');
    storage.failNextWrite();
    await pressButton('Delete');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Type DELETE to confirm')).toHaveDisplayValue('DELETE');
  });
});
