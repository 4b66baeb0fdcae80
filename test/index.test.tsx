import { act, render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { AndroidDateTimePicker } from '@/device/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/device/IosDateTimePicker';
import { fillField, pressButton } from '@test/support/interactions';

// Jest has no require.context.
jest.mock('@/routeContext', () => ({
  routeContext: require('expo-router/testing-library').getMockContext('./app'),
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { executionEnvironment: 'bare', expoConfig: require('../app.json').expo },
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  jest.useFakeTimers();
  jest.requireActual('../index');
});

async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await act(() => jest.runOnlyPendingTimersAsync());
}

test('launches to the empty Dashboard', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Add your first course' })).toBeOnTheScreen();
});

test('saves a course through the device services', async () => {
  await launchApp();
  await pressButton('Add your first course');
  await fillField('Course code', 'NET101');
  await fillField('Course name', 'Networking');
  await pressButton('Save');
  expect(screen.getByRole('heading', { name: 'Networking' })).toBeOnTheScreen();
});

test('opens the date picker of the platform', async () => {
  await launchApp();
  await pressButton('Add your first course');
  await pressButton('Exam date');
  const expectedPicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
  expect(screen.UNSAFE_queryAllByType(expectedPicker)).toHaveLength(1);
});
