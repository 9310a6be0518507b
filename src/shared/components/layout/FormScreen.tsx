import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from './Screen';

/** Room under the caret for the rest of the field and its hint or error. */
const FIELD_CLEARANCE = 64;
// NativeWind's classes don't reach keyboard-controller's animated views.
const FILL_HEIGHT = { flexGrow: 1 };

interface FormScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The form's buttons. They stay at the bottom, and ride on top of the keyboard. */
  footer?: ReactNode;
  background?: ReactElement;
}

export function FormScreen({
  header,
  children,
  footer,
  background,
}: FormScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen background={background}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={FILL_HEIGHT}
      >
        <View className="grow gap-5 px-5 pb-3 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="gap-3 bg-page px-5 py-3"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
