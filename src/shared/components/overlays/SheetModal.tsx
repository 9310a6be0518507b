import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion } from '../../theme/tokens';

// NativeWind's classes don't reach these libraries' animated views.
const FILL_SCREEN = { flex: 1, margin: 0 };

interface SheetModalProps {
  isVisible: boolean;
  /** Android's back button, or VoiceOver's escape gesture. */
  onDismiss: () => void;
  onAppear: () => void;
  onRestChange: (isAtRest: boolean) => void;
  onHidden: () => void;
  children: ReactNode;
}

/** The only user of react-native-modal, which leans on the deprecated InteractionManager. */
export function SheetModal({
  isVisible,
  onDismiss,
  onAppear,
  onRestChange,
  onHidden,
  children,
}: SheetModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return (
    <ReactNativeModal
      isVisible={isVisible}
      style={FILL_SCREEN}
      statusBarTranslucent
      // Left to itself, iOS would turn the sheet sideways over a screen that stays upright.
      supportedOrientations={[frame.width > frame.height ? 'landscape' : 'portrait']}
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      // The library's own backdrop is a button with no label. The panel brings a labelled one.
      customBackdrop={<View className="flex-1 bg-scrim" />}
      useNativeDriver
      hideModalContentWhileAnimating
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={motion.sheetMilliseconds}
      animationOutTiming={motion.sheetMilliseconds}
      backdropTransitionInTiming={motion.sheetMilliseconds}
      backdropTransitionOutTiming={motion.sheetMilliseconds}
      onBackButtonPress={onDismiss}
      onModalWillShow={onAppear}
      onModalShow={() => onRestChange(true)}
      onModalWillHide={() => onRestChange(false)}
      onModalHide={onHidden}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onDismiss}
        style={FILL_SCREEN}
      >
        {children}
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}
