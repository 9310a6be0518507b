import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import NativeVideo, { type VideoRef } from 'react-native-video';
import type { VideoProps } from '../../shared/device/pictures';

export function Video({ ref, source, isPaused, ...listener }: VideoProps): ReactElement {
  const video = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: (seconds) => video.current?.seek(seconds) }), []);
  return (
    <NativeVideo
      ref={video}
      source={{ uri: source.url, headers: source.headers }}
      paused={isPaused}
      resizeMode="contain"
      // It plays only when the member asks, so it is heard on a phone set to silent too.
      ignoreSilentSwitch="ignore"
      onLoad={() => listener.onLoad()}
      onProgress={({ currentTime }) => listener.onProgress(currentTime)}
      onEnd={() => listener.onEnd()}
      onError={() => listener.onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
