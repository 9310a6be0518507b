import { forwardRef, type ReactElement } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Lifts the messages with the keyboard, frame by frame and without a new layout. It is a
 * `forwardRef` because FlashList takes a plain function for a render callback.
 */
export const ChatScrollView = forwardRef<ScrollView, ScrollViewProps>(
  function ChatScrollView(props, ref): ReactElement {
    const insets = useSafeAreaInsets();
    return (
      <KeyboardChatScrollView
        {...props}
        ref={ref}
        offset={insets.bottom}
        automaticallyAdjustContentInsets={false}
        contentInsetAdjustmentBehavior="never"
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
    );
  },
);
