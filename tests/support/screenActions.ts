import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name, container = screen) {
  const button = await container.findByRole('button', { name });
  // `fireEventAsync` would wait for the handler's promise, which a request with no response leaves pending.
  await act(async () => {
    fireEvent.press(button);
  });
}

/** Presses the buttons with `names`, in order. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressButton(name);
  }
}

/** Finds a button that ignores input just after it appears. */
export function findEnabledButton(name) {
  return screen.findByRole('button', { name, disabled: false }, { timeout: 10_000 });
}

export async function pressDelayedButton(name) {
  await findEnabledButton(name);
  await pressButton(name);
}

export function pressDialogButton(dialogTitle, name) {
  return pressButton(name, within(screen.getByLabelText(dialogTitle)));
}

export function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns the titles of the Library's mounted rows, outside multi-select. */
export function listRowTitles() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}
