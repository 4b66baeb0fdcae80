import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { fillField, pressButton } from '@test/support/interactions';
import { emitDeviceEvent, setSafeAreaInsets, WINDOW_FRAME } from '@test/support/nativeEvents';
import { listNativeViews } from '@test/support/queries';
import { buildCourse } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

type Element = typeof screen.root;

const STATUS_BAR_HEIGHT = 59;
const HOME_BAR_HEIGHT = 34;
const TAB_BAR_HEIGHT = 62;
const KEYBOARD_HEIGHT = 336;
const VIEWPORT_HEIGHT = 380;
const KEYBOARD_EVENT = {
  endCoordinates: { screenY: WINDOW_FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
};

/** Sums `property` over the native views that contain `element`. */
function sumAncestorPadding(element: Element, property: 'paddingTop' | 'paddingBottom'): number {
  const { parent } = element;
  if (!parent) {
    return 0;
  }
  const style = typeof parent.type === 'string' ? StyleSheet.flatten(parent.props.style) : {};
  return (style?.[property] ?? 0) + sumAncestorPadding(parent, property);
}

async function reportLayout(element: Element, height: number) {
  const event = { nativeEvent: { layout: { ...WINDOW_FRAME, height } }, persist: () => {} };
  await act(async () => element.props.onLayout(event));
}

/** Sends the keyboard event, and the layout events that precede and follow it on a phone. */
async function showKeyboard() {
  for (const avoider of screen.UNSAFE_getAllByProps({ behavior: 'padding' })) {
    await reportLayout(avoider.findByType(View), WINDOW_FRAME.height);
  }
  await emitDeviceEvent(
    Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow',
    KEYBOARD_EVENT,
  );
  const scrollers = listNativeViews('RCTScrollView').filter(({ props }) => !props.horizontal);
  await reportLayout(scrollers.at(-1)!, VIEWPORT_HEIGHT);
}

describe('safe areas', () => {
  async function renderWithInsets(route: string) {
    await renderApp({ route, data: POPULATED_DATA });
    await setSafeAreaInsets(STATUS_BAR_HEIGHT, HOME_BAR_HEIGHT);
  }

  test.each(['/', '/settings', '/course/new', '/unknown'])(
    'clears the status bar on %s',
    async (route) => {
      await renderWithInsets(route);
      const [heading] = screen.getAllByRole('heading');
      expect(sumAncestorPadding(heading!, 'paddingTop')).toBe(STATUS_BAR_HEIGHT);
    },
  );

  test('clears the home bar under a footer', async () => {
    await renderWithInsets(`${COURSE_ROUTE}/syllabus`);
    await fillField('Syllabus text', 'Firewalls');
    await pressButton('Review topics');
    const paddingBottom = sumAncestorPadding(screen.getByLabelText('Add 1 topic'), 'paddingBottom');
    expect(paddingBottom).toBeGreaterThan(HOME_BAR_HEIGHT);
  });

  test.each([
    ['/', 'Study'],
    ['/settings', 'Delete all data'],
  ])('clears the home bar on %s under %s', async (route, label) => {
    await renderWithInsets(route);
    expect(sumAncestorPadding(screen.getByLabelText(label), 'paddingBottom')).toBeGreaterThan(
      HOME_BAR_HEIGHT,
    );
  });

  test.each(['/', '/courses', '/timetable', '/notes', '/study'])(
    'clears the tab bar on %s',
    async (route) => {
      await renderWithInsets(route);
      const lastRow = screen.getAllByText(/NET101/).at(-1)!;
      expect(sumAncestorPadding(lastRow, 'paddingBottom')).toBeGreaterThan(
        HOME_BAR_HEIGHT + TAB_BAR_HEIGHT,
      );
    },
  );
});

describe('keyboard', () => {
  test.each([
    ['/courses', 'Add course', 'Description'],
    [COURSE_ROUTE, 'Add topic', 'Topic title'],
  ])('is avoided once on %s after %s', async (route, buttonName, label) => {
    await renderApp({ route, data: { courses: [buildCourse()] } });
    await pressButton(buttonName);
    const input = screen.getByLabelText(label);
    const initialPadding = sumAncestorPadding(input, 'paddingBottom');
    await showKeyboard();
    expect(sumAncestorPadding(input, 'paddingBottom')).toBe(initialPadding + KEYBOARD_HEIGHT);
  });

  test('is avoided inside a dialog', async () => {
    await renderApp({ route: '/settings' });
    await pressButton('Delete all data');
    await showKeyboard();
    const scrim = listNativeViews('View').find(({ props }) => props.onAccessibilityEscape);
    expect(scrim).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  test('limits a multiline input to the viewport', async () => {
    await renderApp({ route: '/note/new', data: { courses: [buildCourse()] } });
    await showKeyboard();
    const { maxHeight } = StyleSheet.flatten(screen.getByLabelText('Summary').props.style);
    expect(maxHeight).toBeLessThan(VIEWPORT_HEIGHT);
  });

  test('does not consume the first tap on a control', async () => {
    await renderApp({ route: '/course/new' });
    expect(listNativeViews('RCTScrollView').at(-1)).toHaveProp(
      'keyboardShouldPersistTaps',
      'handled',
    );
  });
});

describe('focused field', () => {
  const EXPECTED_SCROLL = { y: 500 + 80 + 16 - VIEWPORT_HEIGHT, animated: false };
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

  async function focusCoveredField() {
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 358, 80));
    await renderApp({ route: '/course/new' });
    scrollTo.mockClear();
    await act(async () => fireEvent(screen.getByLabelText('Description'), 'focus'));
    await showKeyboard();
  }

  test('scrolls into view when the viewport shrinks', async () => {
    await focusCoveredField();
    expect(scrollTo).toHaveBeenLastCalledWith(EXPECTED_SCROLL);
  });

  test('scrolls again after the keyboard animation', async () => {
    await focusCoveredField();
    scrollTo.mockClear();
    await emitDeviceEvent('keyboardDidShow', KEYBOARD_EVENT);
    expect(scrollTo).toHaveBeenCalledWith(EXPECTED_SCROLL);
  });

  test('does not scroll after it loses focus', async () => {
    await focusCoveredField();
    await act(async () => fireEvent(screen.getByLabelText('Description'), 'blur'));
    scrollTo.mockClear();
    await emitDeviceEvent('keyboardDidShow', KEYBOARD_EVENT);
    expect(scrollTo).not.toHaveBeenCalled();
  });
});
