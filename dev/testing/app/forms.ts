import { act, fireEvent, screen } from '@testing-library/react-native';

/** Types into the fields with these labels, and lets the form check them. */
export async function fillIn(fields: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(() => Promise.resolve(void fireEvent.changeText(field, text)));
  }
}

/** Of several buttons with this name it presses the last, which is the one in a sheet. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const [button] = (await screen.findAllByRole('button', { name })).reverse();
  if (button) await act(() => Promise.resolve(void fireEvent.press(button)));
}
