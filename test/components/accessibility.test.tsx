import { screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { pressButton } from '@test/support/interactions';
import { listNativeViews } from '@test/support/queries';
import { COURSE_ID } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';
import { COURSE_ROUTE } from '@test/support/renderCourseDetail';

const MIN_TARGET_SIZE = 44;

/** Example: "./note/[noteId]/index.tsx" gives "/note/note". The IDs are those of POPULATED_DATA. */
function toRoute(filePath: string) {
  return filePath
    .replace(/^\.(\/\(tabs\))?/, '')
    .replace(/(index)?\.tsx$/, '')
    .replace('[courseId]', COURSE_ID)
    .replace(/\[(\w+)Id\]/, '$1');
}

const ROUTES = getMockContext('./app')
  .keys()
  .filter((filePath) => !filePath.includes('_layout'))
  .map(toRoute);

type NativeView = ReturnType<typeof listNativeViews>[number];

function getName({ props }: NativeView): string | undefined {
  return props.accessibilityLabel ?? props['aria-label'];
}

/** Jest computes no layout, so this reads the style. A control that fills its parent passes. */
function hasMinimumTarget({ props }: NativeView) {
  const { minWidth, minHeight, flex, top, bottom, left, right } = StyleSheet.flatten(props.style);
  const isBackdrop = [top, bottom, left, right].every((inset) => inset === 0);
  return (
    isBackdrop || (minHeight >= MIN_TARGET_SIZE && (minWidth >= MIN_TARGET_SIZE || flex === 1))
  );
}

function expectAccessibleControls() {
  const pressables = listNativeViews('View').filter(({ props }) => props.onClick);
  const controls = [...pressables, ...listNativeViews('TextInput')];
  expect(controls.length).toBeGreaterThan(0);
  expect({
    unnamedCount: controls.filter((control) => !getName(control)).length,
    withoutRole: pressables.filter(({ props }) => !props.role).map(getName),
    undersized: controls.filter((control) => !hasMinimumTarget(control)).map(getName),
  }).toEqual({ unnamedCount: 0, withoutRole: [], undersized: [] });
}

describe('every control has a role, a name and a 44-point target', () => {
  test.each(ROUTES)('on %s with data', async (route) => {
    await renderApp({ route, data: POPULATED_DATA });
    expectAccessibleControls();
  });

  test.each(ROUTES)('on %s without data', async (route) => {
    await renderApp({ route });
    expectAccessibleControls();
  });

  test.each([
    [COURSE_ROUTE, 'Subnetting'],
    [COURSE_ROUTE, 'Add topic'],
    [COURSE_ROUTE, 'Delete'],
    ['/slot/slot', 'Course'],
    ['/slot/slot', 'Delete'],
    ['/settings', 'Weekly target'],
    ['/settings', 'Delete all data'],
  ])('on %s after pressing %s', async (route, buttonName) => {
    await renderApp({ route, data: POPULATED_DATA });
    await pressButton(buttonName);
    expectAccessibleControls();
  });
});

describe('every screen has a heading', () => {
  test.each(ROUTES)('on %s', async (route) => {
    await renderApp({ route, data: POPULATED_DATA });
    expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  });
});
