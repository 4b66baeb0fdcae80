import { screen } from '@testing-library/react-native';
import { StyleSheet, type Role } from 'react-native';

type TestElement = ReturnType<typeof screen.getByRole>;

const STATUS_SUFFIX = /, (Not Started|In Progress|Completed)$/;

/** Returns the `top` of the FlashList cell that contains `element`, or 0 outside a list. */
function getCellOffset(element: TestElement | null): number {
  return element
    ? (StyleSheet.flatten(element.props.style)?.top ?? getCellOffset(element.parent))
    : 0;
}

/** Orders by position on screen, which differs from tree order once FlashList reuses a cell. */
export function listControlNames(role: Role, name: RegExp): string[] {
  return screen
    .queryAllByRole(role, { name })
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export function listStatusChipNames() {
  return listControlNames('button', STATUS_SUFFIX);
}

export function listTopicTitles() {
  return listStatusChipNames().map((name) => name.replace(STATUS_SUFFIX, ''));
}

/** Returns the mounted instances of the native component `name` in tree order. */
export function listNativeViews(name: string) {
  return screen.UNSAFE_root.findAll((element) => String(element.type) === name);
}
