import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import {
  fillField,
  pickValue,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '@test/support/interactions';
import { performSystemBack } from '@test/support/nativeEvents';
import { listControlNames } from '@test/support/queries';
import { buildArchivedCourse, buildCourse, buildSession } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: '/study', ...options });
  await pressButton('Add session');
  return app;
}

describe('saving a session', () => {
  test('replaces both duration fields with a one-tap duration', async () => {
    const { storage } = await openForm();
    await fillField('Hours', '3');
    await pressControl('radio', '25 min');
    await pressButton('Save');
    expect(storage.readValue('sessions')).toMatchObject([
      { date: '2026-03-10', minutes: 25, courseId: null },
    ]);
  });

  test('saves and closes once when Save is tapped twice', async () => {
    const { storage, getPathname } = await openForm({ route: '/insights' });
    await pressControl('radio', '1 h');
    await pressButtonTwice('Save');
    expect(storage.writtenKeys.filter((key) => key === 'sessions')).toHaveLength(1);
    expect(getPathname()).toBe('/insights');
  });

  test('rejects a blank duration', async () => {
    const { storage } = await openForm();
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Enter at least 1 minute' })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the input and shows the toast when the write fails', async () => {
    const { storage } = await openForm();
    await fillField('Minutes', '50');
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('50');
  });

  test('offers General and the active courses', async () => {
    await openForm({ data: { courses: [buildCourse(), buildArchivedCourse({ code: 'OLD100' })] } });
    await pressButton('Course');
    expect(listControlNames('radio', /, /)).toEqual([
      'General, No particular course',
      'NET101, Networking',
    ]);
  });

  test('orders the course options by code', async () => {
    await openForm({ data: { courses: [buildCourse(), buildCourse({ code: 'ANA140' })] } });
    await pressButton('Course');
    expect(listControlNames('radio', /Networking/)).toEqual([
      'ANA140, Networking',
      'NET101, Networking',
    ]);
  });

  test('closes an unchanged form without a question', async () => {
    const { getPathname } = await openForm();
    await pressButton('Cancel');
    expect(getPathname()).toBe('/study');
  });

  test('asks before the system Back discards an edited form', async () => {
    const { getPathname } = await openForm();
    await fillField('Note', 'Past papers');
    await performSystemBack();
    await pressButton('Discard');
    expect(getPathname()).toBe('/study');
  });
});

describe('session date', () => {
  test('defaults to Sunday when a past week is shown', async () => {
    await renderApp({ route: '/study' });
    await pressButton('Previous week');
    await pressButton('Add session');
    expect(screen.getByRole('button', { name: 'Date' })).toHaveAccessibilityValue({
      text: 'Sun, 8 Mar',
    });
  });

  test('selects the week that Study shows after Save', async () => {
    await openForm();
    await pickValue('Date', '2026-02-18');
    await pressControl('radio', '45 min');
    await pressButton('Save');
    expect(screen.getByText('16–22 Feb')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Wednesday, 45 min' })).toBeOnTheScreen();
  });

  test('is limited to today in the picker', async () => {
    const DateTimePicker = jest.fn((_props: unknown) => null);
    await openForm({ services: { DateTimePicker } });
    await pressButton('Date');
    expect(DateTimePicker.mock.lastCall?.[0]).toMatchObject({ maximumDate: '2026-03-10' });
  });

  test('is rejected in the future', async () => {
    const { storage } = await openForm();
    await pickValue('Date', '2026-03-11');
    await pressControl('radio', '2 h');
    await pressButton('Save');
    expect(screen.getByText('Choose today or an earlier date')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('clears the 24 h error when it changes to a free day', async () => {
    await openForm({ data: { sessions: [buildSession({ minutes: 1440 })] } });
    await pressControl('radio', '1 h');
    await pressButton('Save');
    expect(screen.getByText('More than 24 h on this day')).toBeOnTheScreen();
    await pickValue('Date', '2026-03-09');
    expect(screen.queryByText('More than 24 h on this day')).not.toBeOnTheScreen();
  });
});
