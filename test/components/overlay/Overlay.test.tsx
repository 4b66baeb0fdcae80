import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { pressButton } from '@test/support/interactions';
import { listNativeViews } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

async function openOverlay(route = COURSE_ROUTE, buttonName = 'Subnetting') {
  const app = await renderApp({ route, data: POPULATED_DATA });
  await pressButton(buttonName);
  return app;
}

test.each([
  [COURSE_ROUTE, 'Subnetting'],
  [COURSE_ROUTE, 'Delete'],
  ['/slot/slot', 'Course'],
  ['/settings', 'Appearance'],
  ['/settings', 'Weekly target'],
  ['/settings', 'Delete all data'],
])('on %s, Android Back closes only the overlay of %s', async (route, buttonName) => {
  const { getPathname, storage } = await openOverlay(route, buttonName);
  // Android delivers Back to the Modal's own window.
  await act(async () => fireEvent(listNativeViews('Modal')[0]!, 'requestClose'));
  expect(listNativeViews('Modal')).toHaveLength(0);
  expect(getPathname()).toBe(route);
  expect(storage.writtenKeys).toEqual([]);
});

test.each(['press', 'accessibilityTap', 'accessibilityEscape'])(
  'closes on the %s event of the backdrop',
  async (eventName) => {
    await openOverlay();
    await act(async () => fireEvent(screen.getByRole('button', { name: 'Close' }), eventName));
    expect(listNativeViews('Modal')).toHaveLength(0);
  },
);

test('dismisses a keyboard that is already open', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openOverlay();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('has no native transition that could overlap a navigation', async () => {
  await openOverlay();
  expect(listNativeViews('Modal')[0]).toHaveProp('animationType', 'none');
});
