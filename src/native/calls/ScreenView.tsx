import { useState, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import type { ScreenViewProps } from '../../shared/device/calls';
import { streamUrlOf } from './webRtc';

/**
 * Android draws video at the size of its view, so zooming would only enlarge a blur. The view is
 * laid out as large as the picture, and scaled down to fit.
 */
export function ScreenView({ track, size, onPicture }: ScreenViewProps): ReactElement {
  const [pictureWidth, setPictureWidth] = useState(0);
  const enlargement = Math.max(1, pictureWidth / PixelRatio.getPixelSizeForLayoutSize(size.width));
  return (
    <View className="items-center justify-center" style={size}>
      <RTCView
        streamURL={streamUrlOf(track)}
        objectFit="contain"
        onDimensionsChange={({ nativeEvent: { width, height } }) => {
          if (width === 0 || height === 0) return;
          setPictureWidth(width);
          onPicture({ width, height });
        }}
        style={{
          width: size.width * enlargement,
          height: size.height * enlargement,
          transform: [{ scale: 1 / enlargement }],
        }}
      />
    </View>
  );
}
