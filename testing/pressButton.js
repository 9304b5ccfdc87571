import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button and presses it. */
export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits until the button is enabled, presses it, and lets the work that it starts settle. */
export async function pressEnabledButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}
