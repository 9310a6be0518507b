import { useEffect, useState } from 'react';
import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

const MOVES = [
  'keyboardWillShow',
  'keyboardDidShow',
  'keyboardWillHide',
  'keyboardDidHide',
] as const;

/**
 * The height of a keyboard that was up before the list, and has not moved since. Otherwise zero.
 * `KeyboardChatScrollView` makes room only for a keyboard that it sees move, so the first message
 * sent in an empty conversation would lie behind the keys.
 */
export function useKeyboardAlreadyUp(): number {
  const [height, setHeight] = useState(() =>
    KeyboardController.isVisible() ? KeyboardController.state().height : 0,
  );

  useEffect(() => {
    const subscriptions = MOVES.map((move) => KeyboardEvents.addListener(move, () => setHeight(0)));
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);

  return height;
}
