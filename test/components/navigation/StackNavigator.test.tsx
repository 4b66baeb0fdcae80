import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { addCourse, fillField, pressButton, pressButtonTwice } from '@test/support/interactions';
import { performSystemBack } from '@test/support/nativeEvents';
import { listNativeViews } from '@test/support/queries';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

function renderRoute(route: string) {
  return renderApp({ route, data: { ...POPULATED_DATA, noteDraft: null } });
}

describe('a double tap', () => {
  test.each([
    ['/', 'Settings', '/settings'],
    ['/courses', 'Add course', '/course/new'],
    ['/courses', /^NET101/, COURSE_ROUTE],
    [COURSE_ROUTE, 'Add class', '/slot/new'],
  ])('on %s opens %s once', async (route, buttonName, expectedPathname) => {
    const { getPathname } = await renderRoute(route);
    await pressButtonTwice(buttonName);
    expect(getPathname()).toBe(expectedPathname);
    await performSystemBack();
    expect(getPathname()).toBe(route);
  });

  test.each([
    ['Back', /Subnetting basics/],
    ['Cancel', 'Edit'],
  ])('on %s pops one screen', async (closeButtonName, openButtonName) => {
    const { getPathname } = await renderRoute(COURSE_ROUTE);
    await pressButton(openButtonName);
    await pressButtonTwice(closeButtonName);
    expect(getPathname()).toBe(COURSE_ROUTE);
  });
});

describe('system Back', () => {
  test('does not return to a saved form', async () => {
    const { getPathname } = await renderRoute('/courses');
    await addCourse('ANA140', 'Web Analytics');
    await performSystemBack();
    expect(getPathname()).toBe('/courses');
  });

  test('does not return to a deleted note', async () => {
    const { getPathname } = await renderRoute('/courses');
    await pressButton(/^NET101/);
    await pressButton(/Subnetting basics/);
    await pressButton('Delete');
    await performSystemBack();
    expect(getPathname()).toBe('/courses');
  });

  test('leaves an unchanged form without asking', async () => {
    const { getPathname } = await renderRoute('/course/new');
    await performSystemBack();
    expect(getPathname()).toBe('/');
  });
});

describe('system Back on an edited form', () => {
  async function leaveEditedForm() {
    const app = await renderRoute('/course/new');
    await fillField('Course code', 'ANA140');
    await performSystemBack();
    return app;
  }

  test('asks before discarding', async () => {
    await leaveEditedForm();
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('keeps the input after "Keep editing"', async () => {
    await leaveEditedForm();
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Course code')).toHaveDisplayValue('ANA140');
  });

  test('asks again after "Keep editing"', async () => {
    await leaveEditedForm();
    await pressButton('Keep editing');
    await performSystemBack();
    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('leaves after "Discard"', async () => {
    const { getPathname } = await leaveEditedForm();
    await pressButton('Discard');
    expect(getPathname()).toBe('/');
  });
});

describe('an unknown route', () => {
  test('shows the not-found state', async () => {
    await renderRoute('/unknown/page');
    expect(screen.getByRole('heading', { name: 'Page not found' })).toBeOnTheScreen();
  });

  test('goes back to the Dashboard', async () => {
    const { getPathname } = await renderRoute('/unknown/page');
    await pressButton('Go back');
    expect(getPathname()).toBe('/');
  });
});

test.each([
  ['none', true],
  ['default', false],
])('uses the transition "%s" when Reduce Motion is %s', async (animation, isMotionReduced) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderRoute('/settings');
  expect(listNativeViews('RNSScreen').at(-1)).toHaveProp('stackAnimation', animation);
});
