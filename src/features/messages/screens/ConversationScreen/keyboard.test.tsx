import { act, screen } from '@testing-library/react-native';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';
import { renderConversation, sendMessage } from '../../../../../dev/testing/app/renderConversation';

const keyboard = { ...KeyboardController.state(), height: 300 };

async function sendFirstMessageWithKeyboardUp() {
  await renderConversation();
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.mocked(KeyboardController.state).mockReturnValue(keyboard);
  await sendMessage('Hello');
}

it('shows the first message above a keyboard that was already up', async () => {
  await sendFirstMessageWithKeyboardUp();
  expect(screen.getByTestId('keyboard-room')).toHaveStyle({ height: keyboard.height });
});

it('gives that room back when the keyboard goes', async () => {
  await sendFirstMessageWithKeyboardUp();
  await act(async () => {
    for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
      if (name === 'keyboardWillHide') listener(keyboard);
    }
  });
  expect(screen.getByTestId('keyboard-room')).toHaveStyle({ height: 0 });
});
