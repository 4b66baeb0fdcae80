import { screen } from '@testing-library/react-native';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import type { StoredData } from '@/storage/storedData';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { LIGHT_COLORS } from '@/theme/colors';
import { advanceClock, fillField, pressButton, setAppState } from '@test/support/interactions';
import { listControlNames } from '@test/support/queries';
import { buildCourse, buildSession, buildSettings, COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/setTimeZone';

function openStudy(data: Partial<StoredData> = {}, now?: string) {
  return renderApp({ route: '/study', data, now });
}

describe('week', () => {
  const sessions = [
    buildSession({ date: '2026-03-08', minutes: 720, note: 'Mock exam' }),
    buildSession({ date: '2026-03-09', minutes: 90, note: 'Flashcards' }),
  ];
  const data = { sessions, settings: buildSettings(600) };

  test('shows the remaining time and the sessions of the current week', async () => {
    await openStudy(data);
    expect(screen.getByText('8 h 30 min remaining')).toBeOnTheScreen();
    expect(listControlNames('button', /^General/)).toEqual(['General, Mon · Flashcards']);
  });

  test('fills the target bar to the logged percentage', async () => {
    await openStudy(data);
    expect(screen.getByRole('progressbar', { name: 'Weekly target' })).toHaveAccessibilityValue({
      now: 15,
    });
  });

  test('shows the course, day, note and duration in a row', async () => {
    await openStudy(data);
    expect(screen.getByRole('button', { name: /^General/ })).toHaveTextContent(
      /General.*Mon · Flashcards.*1 h 30 min/,
    );
  });

  test('names each day bar by its day and duration', async () => {
    await openStudy(data);
    const bars = screen.getAllByRole('img', { name: /day, / });
    expect(bars.map((bar) => bar.props['aria-label'])).toEqual([
      'Monday, 1 h 30 min',
      'Tuesday, 0 h',
      'Wednesday, 0 h',
      'Thursday, 0 h',
      'Friday, 0 h',
      'Saturday, 0 h',
      'Sunday, 0 h',
    ]);
  });

  test('stacks a day bar by course color', async () => {
    await openStudy({
      courses: [buildCourse()],
      sessions: [buildSession({ minutes: 30 }), buildSession({ minutes: 90, courseId: COURSE_ID })],
    });
    const segmentStyles = screen
      .getByRole('img', { name: 'Tuesday, 2 h' })
      .findAllByType(View)
      .map((view: { props: ViewProps }) => StyleSheet.flatten(view.props.style))
      .filter(
        (style: ViewStyle) => style.flex !== undefined && style.backgroundColor !== undefined,
      );
    expect(segmentStyles).toEqual([
      { flex: 90, backgroundColor: LIGHT_COLORS.foreground.blue },
      { flex: 30, backgroundColor: LIGHT_COLORS.foreground.muted },
    ]);
  });

  test('applies the target to the previous week, up to 100%', async () => {
    await openStudy(data);
    await pressButton('Previous week');
    expect(screen.getByText('+2 h over target')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('moves to the next week and back to this week', async () => {
    await openStudy();
    await pressButton('Next week');
    await pressButton('16–22 Mar, Back to this week');
    expect(screen.getByRole('heading', { name: 'This week · 9–15 Mar' })).toBeOnTheScreen();
  });

  test.each(['active', 'background'] as const)(
    'changes when Sunday ends in app state %s',
    async (status) => {
      setTimeZone('America/Los_Angeles');
      await openStudy(data, '2026-03-15T23:59');
      expect(screen.getByRole('heading', { name: 'This week · 9–15 Mar' })).toBeOnTheScreen();
      await setAppState(status);
      await advanceClock(2 * 60_000);
      if (status === 'background') {
        await setAppState('active');
      }
      expect(screen.getByRole('heading', { name: 'This week · 16–22 Mar' })).toBeOnTheScreen();
    },
  );
});

describe('target', () => {
  async function enterTarget(text: string) {
    const app = await openStudy({ settings: buildSettings(600) });
    await pressButton('Set target');
    await fillField('Hours per week', text);
    return app;
  }

  test('accepts a decimal comma', async () => {
    const { storage } = await enterTarget('7,5');
    await pressButton('Save');
    expect(storage.readValue('settings').weeklyTargetMinutes).toBe(450);
  });

  test('is cleared by 0', async () => {
    await enterTarget('0');
    await pressButton('Save');
    expect(screen.getByText('Set a weekly target')).toBeOnTheScreen();
  });

  test('rejects more than 168 hours', async () => {
    const { storage } = await enterTarget('169');
    await pressButton('Save');
    expect(screen.getByRole('alert', { name: /^Enter hours from 0 to 168/ })).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test.each(['Close', 'Cancel'])('asks before %s discards an edit', async (buttonName) => {
    await enterTarget('12');
    await pressButton(buttonName);
    expect(screen.getByRole('alert', { name: 'Discard changes?' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours per week')).toHaveDisplayValue('12');
  });

  test('closes without saving after a tap outside and Discard', async () => {
    const { storage } = await enterTarget('12');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Hours per week')).not.toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the input and shows the toast when the write fails', async () => {
    const { storage } = await enterTarget('12');
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Hours per week')).toHaveDisplayValue('12');
  });
});
