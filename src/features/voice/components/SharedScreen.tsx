import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';
import { Text } from '../../../shared/components';
import type { PictureSize } from '../../../shared/device/calls';
import { useDevice } from '../../../shared/device/Device';
import { colors } from '../../../shared/theme/tokens';
import type { Call } from '../services/Call';

export const USUAL_SHAPE = 16 / 9;

interface SharedScreenProps {
  call: Call;
  /** The picture keeps its shape, and takes as much of this as it can. */
  space: PictureSize;
}

/** The live picture. Video flows to the phone only while one of these is on the topmost screen. */
export function SharedScreen({ call, space }: SharedScreenProps): ReactElement {
  const { t } = useTranslation();
  const { ScreenView } = useDevice().calls;
  const isFocused = useIsFocused();
  const track = useStore(call.screen.store, (state) => state.track);
  const isReconnecting = useStore(call.store, (state) => state.status === 'reconnecting');
  const [pixels, setPixels] = useState<PictureSize | null>(null);
  const size = fitContainer(pixels ? pixels.width / pixels.height : USUAL_SHAPE, space);

  useEffect(() => (isFocused ? call.screen.hold() : undefined), [call, isFocused]);

  return (
    <View pointerEvents="none" style={size}>
      {track && isFocused && <ScreenView track={track} size={size} onPicture={setPixels} />}
      {!(track && pixels) && (
        <View className="absolute inset-0 items-center justify-center gap-2">
          <ActivityIndicator aria-hidden color={colors.hint} />
          <Text variant="small" tone="hint">
            {t(isReconnecting ? 'voice.status.reconnecting' : 'voice.screen.waiting')}
          </Text>
        </View>
      )}
    </View>
  );
}
