import { clsx } from 'clsx';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { Icon } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import type { Recording } from '../hooks/useRecording';

const CANCEL_DISTANCE = 90;

/** Hold to record, let go to send, slide left to cancel. A screen reader starts and stops it. */
export function MicrophoneButton({ take, start, end }: Recording): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const pressedAt = useRef(0);

  /** Answers true, which on Android keeps native views from taking the touch. */
  function press({ nativeEvent }: GestureResponderEvent): boolean {
    pressedAt.current = nativeEvent.pageX;
    start({ isHandsFree: false });
    return true;
  }

  function slide({ nativeEvent }: GestureResponderEvent): void {
    if (!take || pressedAt.current - nativeEvent.pageX < CANCEL_DISTANCE) return;
    haptics.light();
    end('cancelled');
  }

  const toggle = (): void => (take ? end('stopped') : start({ isHandsFree: true }));
  const liveIcon = take?.isHandsFree ? 'stop' : 'mic';
  return (
    <View
      accessible
      role="button"
      aria-label={t(take ? 'recorder.stop' : 'recorder.record')}
      // TalkBack's double tap is the action, and VoiceOver's is the tap.
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={toggle}
      onAccessibilityTap={toggle}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={press}
      onResponderMove={slide}
      onResponderRelease={() => end(take?.isHandsFree ? 'stopped' : 'released')}
      onResponderTerminate={() => end('interrupted')}
      className="size-11 items-center justify-center"
    >
      <View
        pointerEvents="none"
        className={clsx(
          'items-center justify-center rounded-full',
          take ? 'size-14 bg-live' : 'size-11 bg-field',
        )}
      >
        <Icon
          name={take ? liveIcon : 'mic-outline'}
          size={24}
          tone={take ? 'on-live' : 'primary'}
        />
      </View>
    </View>
  );
}
