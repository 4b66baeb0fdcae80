import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses twice with no render in between, as a fast double tap does. */
export async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
