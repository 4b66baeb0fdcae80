import { act, fireEvent, screen } from '@testing-library/react-native';

import { IosDateTimePicker } from '@/device/IosDateTimePicker';
import type { Preferences } from '@/domain/preferences';
import { pressButton } from '@test/support/interactions';
import { listNativeViews } from '@test/support/queries';
import { buildCourse, buildPreferences } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { setTimeZone } from '@test/support/setTimeZone';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

async function openPicker(route: string, label: string, preferences?: Partial<Preferences>) {
  await renderApp({
    route,
    now: '2026-03-10T00:30',
    data: { courses: [buildCourse()], preferences: buildPreferences(preferences) },
    services: { DateTimePicker: IosDateTimePicker },
  });
  await pressButton(label);
}

function getPicker() {
  return listNativeViews('NativeDateTimePicker')[0]!;
}

async function selectInstant(instant: string) {
  await act(async () => fireEvent(getPicker(), 'valueChange', {}, new Date(instant)));
}

function expectFieldValue(label: string, text: string) {
  expect(screen.getByRole('button', { name: label })).toHaveAccessibilityValue({ text });
}

test('confirms the local date at 00:30 in Asia/Dhaka', async () => {
  setTimeZone('Asia/Dhaka');
  await openPicker('/course/new', 'Exam date');
  await selectInstant('2026-03-20T00:30+06:00');
  await pressButton('Done');
  expectFieldValue('Exam date', 'Fri, 20 Mar');
});

test('confirms the initial date when nothing is selected', async () => {
  await openPicker('/course/new', 'Exam date');
  await pressButton('Done');
  expectFieldValue('Exam date', 'Tue, 10 Mar');
});

test('confirms a time to the minute', async () => {
  await openPicker('/slot/new', 'Start time');
  await selectInstant('2026-01-15T08:07');
  await pressButton('Done');
  expectFieldValue('Start time', '08:07');
});

test.each(['Cancel', 'Close'])('discards the selection on %s', async (buttonName) => {
  await openPicker('/course/new', 'Exam date');
  await selectInstant('2026-03-20T12:00');
  await pressButton(buttonName);
  expect(listNativeViews('NativeDateTimePicker')).toHaveLength(0);
  expectFieldValue('Exam date', 'Not set');
});

test('stops the session date at the end of today', async () => {
  await openPicker('/session/new', 'Date');
  expect(getPicker()).toHaveProp('maximumDate', new Date('2026-03-10T23:59:59.999'));
});

test.each(['light', 'dark'] as const)('follows the %s appearance', async (appearance) => {
  await openPicker('/course/new', 'Exam date', { appearance });
  expect(getPicker()).toHaveProp('themeVariant', appearance);
});

test.each([
  ['24h', 'en-GB'],
  ['12h', 'en-US'],
] as const)('shows timeFormat %s through the locale %s', async (timeFormat, locale) => {
  await openPicker('/slot/new', 'Start time', { timeFormat });
  expect(getPicker()).toHaveProp('locale', locale);
});
