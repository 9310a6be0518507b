import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { formatDuration } from '../../../shared/utils/dates';

/** Less than a swipe to reply needs, so that a drag that starts here seeks. */
const START_DISTANCE = 6;
const SPOKEN_STEP_SECONDS = 5;

interface ScrubberProps extends Pick<PressableProps, 'onLongPress'> {
  seconds: number;
  length: number;
  onSeek: (seconds: number) => void;
  /** Draws the track, given the share of it that has been played. */
  renderTrack: (played: number) => ReactElement;
}

/** Seeks by a tap, a drag or a screen reader's swipe. */
export function Scrubber(props: ScrubberProps): ReactElement {
  const { seconds, length, onSeek, onLongPress, renderTrack } = props;
  const { t } = useTranslation();
  const width = useRef(1);
  const touchedAt = useRef(0);
  const [dragged, setDragged] = useState<number>();

  const seekTo = (target: number): void => onSeek(clamp(target, 0, length));
  const seekToPoint = (x: number): void => seekTo((length * x) / width.current);
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    failOffsetY: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ x }) => setDragged(x / width.current),
    onDeactivate: ({ x, canceled }) => {
      touchedAt.current = x;
      setDragged(undefined);
      if (!canceled) seekToPoint(x);
    },
  });

  const times = { position: formatDuration(seconds), length: formatDuration(length) };
  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false} className="flex-1">
        <Pressable
          role="slider"
          aria-label={t('media.position')}
          aria-valuetext={t('media.positionOf', times)}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            seekTo(seconds + (actionName === 'increment' ? 1 : -1) * SPOKEN_STEP_SECONDS)
          }
          onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
          onPressIn={({ nativeEvent }) => (touchedAt.current = nativeEvent.locationX)}
          onPress={() => seekToPoint(touchedAt.current)}
          onLongPress={onLongPress}
          className="h-11 justify-center"
        >
          <View pointerEvents="none">
            {renderTrack(clamp(dragged ?? (seconds / length || 0), 0, 1))}
          </View>
        </Pressable>
      </View>
    </GestureDetector>
  );
}
