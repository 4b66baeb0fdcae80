import { screen } from '@testing-library/react-native';

import { fillField, openTab, pickValue, pressButton } from '@test/support/interactions';
import { buildSession } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

async function submitSession(date: string, hours: string, minutes: string) {
  await pressButton('Add session');
  await pickValue('Date', date);
  await fillField('Hours', hours);
  await fillField('Minutes', minutes);
  await pressButton('Save');
}

describe('weekly study progress', () => {
  test.each(['Study', 'Dashboard'])('shows 4 h / 10 h and 40% on %s', async (tabName) => {
    await renderApp({ route: '/study', now: '2026-03-12T18:00' });
    await pressButton('Set target');
    await fillField('Hours per week', '10');
    await pressButton('Save');
    await submitSession('2026-03-09', '', '90');
    await submitSession('2026-03-11', '2', '30');
    await openTab(tabName);
    expect(screen.getByText('4 h / 10 h')).toBeOnTheScreen();
    expect(screen.getByText('40%')).toBeOnTheScreen();
  });
});

describe('daily session limit', () => {
  test('rejects a session that takes the day past 24 h', async () => {
    const sessions = [buildSession({ date: '2026-03-10', minutes: 23 * 60 })];
    const { storage } = await renderApp({ route: '/study', data: { sessions } });
    await submitSession('2026-03-10', '2', '');
    expect(screen.getByText('More than 24 h on this day')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });
});
