import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform, type AppStateStatus, type Role } from 'react-native';

type Name = string | RegExp;

/** Of several matches, presses the last, which is the one in the topmost overlay. */
export async function pressControl(role: Role, name: Name) {
  const control = screen.getAllByRole(role, { name }).at(-1)!;
  await act(async () => fireEvent.press(control));
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

/** Presses twice with no render in between, as a fast double tap does. */
export async function pressButtonTwice(name: Name) {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function openTab(name: string) {
  await pressControl(Platform.OS === 'ios' ? 'button' : 'tab', name);
}

/** Truncates `text` at the input's `maxLength`, as a native input does. */
export async function fillField(label: string, text: string) {
  const input = screen.getByLabelText(label);
  await act(async () => fireEvent.changeText(input, text.slice(0, input.props.maxLength)));
}

/** Sets a date field to a YYYY-MM-DD `value`, or a time field to an HH:mm `value`. */
export async function pickValue(label: string, value: string) {
  await pressButton(label);
  await fillField('Picker value', value);
}

export async function selectCourse(code: string) {
  await pressButton('Course');
  await pressControl('radio', new RegExp(`^${code},`));
}

/** Starts at an "Add course" button and ends on the new course's Course Detail. */
export async function addCourse(code: string, name: string) {
  await pressButton('Add course');
  await fillField('Course code', code);
  await fillField('Course name', name);
  await pressButton('Save');
}

export async function advanceClock(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
