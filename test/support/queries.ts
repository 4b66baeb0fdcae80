import { screen } from '@testing-library/react-native';
import { StyleSheet, type Role } from 'react-native';

type TestElement = ReturnType<typeof screen.getByRole>;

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
