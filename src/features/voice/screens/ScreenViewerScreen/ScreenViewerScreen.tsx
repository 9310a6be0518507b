import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, PINNED_TEXT_GROWTH, Text } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useClient } from '../../../../shared/services';
import { useMemberName } from '../../../members';
import { MuteButton } from '../../components/callButtons';
import { useScreenCall } from '../../hooks/useScreenCall';
import type { Call } from '../../services/Call';
import { useCloseWhenSharingEnds } from './useCloseWhenSharingEnds';
import { ZoomableScreen } from './ZoomableScreen';

export function ScreenViewerScreen({
  navigation,
  route,
}: ScreenProps<'ScreenViewer'>): ReactElement {
  const { conversationId, sharerId } = route.params;
  const call = useScreenCall(conversationId);
  return (
    <View className="flex-1 overflow-hidden bg-black">
      {call && <Viewer call={call} sharerId={sharerId} onClose={() => navigation.goBack()} />}
    </View>
  );
}

interface ViewerProps {
  call: Call;
  sharerId: string;
  onClose: () => void;
}

function Viewer({ call, sharerId, onClose }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  const { device, userId } = useClient();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isUpright = height > width;
  const [hasPinched, setHasPinched] = useState(false);
  const name = useMemberName(sharerId);
  const title = sharerId === userId ? t('voice.screen.yours') : t('voice.screen.title', { name });

  useCloseWhenSharingEnds(call, sharerId);
  useEffect(() => device.calls.keepDisplayOn(), [device]);

  return (
    <>
      <StatusBar hidden={!isUpright} />
      <ZoomableScreen
        call={call}
        label={title}
        space={{ width, height }}
        onPinch={() => setHasPinched(true)}
      />
      <View className="absolute inset-x-0 top-0 bg-black" style={{ height: insets.top }} />
      <View
        pointerEvents="box-none"
        className="absolute justify-between px-4 py-1.5"
        style={insets}
      >
        <View pointerEvents="box-none" className="flex-row items-center gap-1">
          <IconButton icon="close" label={t('common.close')} variant="field" onPress={onClose} />
          <View pointerEvents="none" className="flex-1 items-start">
            {isUpright && (
              <TextOverPicture role="heading" weight="medium" numberOfLines={1}>
                {title}
              </TextOverPicture>
            )}
          </View>
          <MuteButton call={call} iconSize={20} />
        </View>
        {isUpright && !hasPinched && (
          <View pointerEvents="none" className="items-center pb-3">
            <TextOverPicture variant="small" tone="hint">
              {t('voice.screen.hint')}
            </TextOverPicture>
          </View>
        )}
      </View>
    </>
  );
}

/** Stays legible when a zoomed picture passes beneath it. */
function TextOverPicture(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      {...props}
      maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
      className="overflow-hidden rounded-field bg-black/90 px-2 py-1 text-center"
    />
  );
}
