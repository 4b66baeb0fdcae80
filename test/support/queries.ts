import { screen } from '@testing-library/react-native';
import type { Role } from 'react-native';

/** Returns the accessible names of the matching controls in tree order. */
export function listControlNames(role: Role, name: RegExp): string[] {
  return screen.queryAllByRole(role, { name }).map((control) => control.props.accessibilityLabel);
}
