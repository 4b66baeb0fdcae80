import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from '@/components/form/FieldError';

async function renderError() {
  render(<FieldError message="Enter a title" />);
  // Lets the icon font load.
  await act(async () => {});
}

test('announces the message', async () => {
  await renderError();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title');
});

test('renders no string outside a Text, which the native renderer rejects', async () => {
  await renderError();
  expect(screen.root.children.filter((child) => typeof child === 'string')).toEqual([]);
});
