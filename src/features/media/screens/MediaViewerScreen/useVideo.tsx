import type { MediaItem } from '@porchlight/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { VideoHandle } from '../../../../shared/device/pictures';
import { useIsForeground } from '../../../../shared/hooks/useIsForeground';
import { useLoadAttempt } from '../../../../shared/hooks/useLoadAttempt';
import { remoteOf, useClient } from '../../../../shared/services';
import { useIsInCall } from '../../../voice';
import type { Transport } from '../../hooks/useClip';
import { routeOf } from '../../services/attachments';

const AT_START = { isPaused: false, isLoaded: false, seconds: 0 };

export interface ShownVideo extends Transport {
  view: ReactNode;
  problem: 'inCall' | 'failed' | undefined;
  retry: () => void;
  /** Call it when another item is shown. */
  reset: () => void;
}

/** The shown item's player, if it is a video. It starts by itself. */
export function useVideo(item: MediaItem | undefined): ShownVideo {
  const client = useClient();
  const { Video } = client.device;
  const attempt = useLoadAttempt();
  const handle = useRef<VideoHandle>(null);
  const [state, setState] = useState(AT_START);
  const update = (change: Partial<typeof AT_START>): void =>
    setState((current) => ({ ...current, ...change }));

  const isInCall = useIsInCall();
  const isFocused = useIsFocused();
  const mayPlay = useIsForeground() && isFocused && !isInCall;
  if (!mayPlay && !state.isPaused) update({ isPaused: true });

  function seek(seconds: number): void {
    handle.current?.seek(seconds);
    update({ seconds });
  }

  /** A new attempt, as after the token has expired, goes on from where the last one was. */
  function onLoad(): void {
    update({ isLoaded: true });
    if (state.seconds > 0) seek(state.seconds);
  }

  function onEnd(): void {
    update({ isPaused: true });
    seek(0);
  }

  // During a call there is no player at all, because even a paused one takes the audio session.
  const view = item?.type === 'video' && !isInCall && (
    <Video
      key={`${item.id} ${attempt.number}`}
      ref={handle}
      source={remoteOf(client, routeOf(item.storageKey), attempt.accessToken)}
      isPaused={state.isPaused}
      onLoad={onLoad}
      onProgress={(seconds) => update({ seconds })}
      onEnd={onEnd}
      onError={attempt.fail}
    />
  );

  const unpausedStatus = state.isLoaded ? 'playing' : 'loading';
  const failure = attempt.hasFailed ? 'failed' : undefined;
  return {
    view,
    status: state.isPaused ? 'paused' : unpausedStatus,
    seconds: state.seconds,
    problem: isInCall ? 'inCall' : failure,
    toggle: () => update({ isPaused: !state.isPaused }),
    seek,
    retry: attempt.retry,
    reset: () => {
      setState(AT_START);
      attempt.retry();
    },
  };
}
