import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { PictureSize } from '../../../../shared/device/calls';
import { spokenActions } from '../../../../shared/utils/spokenActions';
import { SharedScreen } from '../../components/SharedScreen';
import type { Call } from '../../services/Call';

/** On an upright phone, this shows a 1080p screen larger than the computer does. */
const MOST_ZOOM = 8;
const ZOOM_STEP = 2;

interface ZoomableScreenProps {
  call: Call;
  label: string;
  space: PictureSize;
  onPinch: () => void;
}

export function ZoomableScreen({ call, label, space, onPinch }: ZoomableScreenProps): ReactElement {
  const { t } = useTranslation();
  const zoom = useRef<ResumableZoomRefType>(null);

  function zoomBy(factor: number): void {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="flex-1"
      {...spokenActions([
        { label: t('voice.screen.zoomIn'), run: () => zoomBy(ZOOM_STEP) },
        { label: t('voice.screen.zoomOut'), run: () => zoomBy(1 / ZOOM_STEP) },
      ])}
    >
      {/* Turning the phone starts afresh, as the old position may lie outside the new frame. */}
      <ResumableZoom
        key={space.width}
        ref={zoom}
        maxScale={MOST_ZOOM}
        extendGestures
        onPinchEnd={onPinch}
      >
        <SharedScreen call={call} space={space} />
      </ResumableZoom>
    </View>
  );
}
