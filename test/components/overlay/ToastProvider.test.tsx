import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { Services } from '@/services/Services';
import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { advanceClock, pressButton, pressControl } from '@test/support/interactions';
import { listNativeViews } from '@test/support/queries';
import { buildSession } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

async function showFailureToast() {
  const { storage } = await renderApp({ route: '/settings' });
  storage.failAllWrites();
  await pressButton('Appearance');
  await pressControl('radio', 'Dark');
}

async function showUndoToast(services?: Partial<Services>) {
  const session = buildSession();
  await renderApp({ route: `/session/${session.id}`, data: { sessions: [session] }, services });
  await pressButton('Delete');
}

async function expectToastDuration(durationMs: number) {
  await advanceClock(durationMs - 1);
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  await advanceClock(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
}

test('announces the message once', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await showFailureToast();
  expect(announce.mock.calls).toEqual([[SAVE_FAILURE_MESSAGE]]);
});

test('dismisses a message after 4 seconds', async () => {
  await showFailureToast();
  await expectToastDuration(4000);
});

test('offers Undo for 8 seconds', async () => {
  await showUndoToast();
  await expectToastDuration(8000);
});

test('offers Undo for as long as the accessibility settings require', async () => {
  await showUndoToast({ getAccessibleTimeout: async () => 30_000 });
  await expectToastDuration(30_000);
});

test('moves the toast into an open sheet', async () => {
  await showFailureToast();
  await pressButton('Time format');
  const [sheet] = listNativeViews('Modal');
  expect(within(sheet!).getByRole('alert')).toHaveTextContent(SAVE_FAILURE_MESSAGE);
  expect(screen.getAllByRole('alert')).toHaveLength(1);
});
