import type { Attachment } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text, Touchable, type TouchableProps } from '../../../shared/components';
import { colors } from '../../../shared/theme/tokens';
import { formatDuration } from '../../../shared/utils/dates';
import type { Transport } from '../hooks/useClip';
import { formatLength } from '../services/describeAttachment';
import { barsOf } from '../services/waveform';
import { Scrubber } from './Scrubber';
import { Waveform } from './Waveform';

const BARS = 26;

interface PlayerControlsProps {
  attachment: Attachment;
  transport: Transport;
  /** What a control inside a bubble passes on to its message. */
  messageProps?: TouchableProps;
}

export function PlayerControls(props: PlayerControlsProps): ReactElement {
  const { attachment, transport, messageProps } = props;
  const { t } = useTranslation();
  const { status, seconds, toggle, seek } = transport;
  const type = attachment.type === 'video' ? 'video' : 'voice';

  function renderTrack(played: number): ReactElement {
    if (type === 'voice') {
      return <Waveform bars={barsOf(attachment.waveform, BARS)} played={played} />;
    }
    return (
      <View className="h-1 overflow-hidden rounded-full bg-field-outline">
        <View className="h-1 bg-action" style={{ width: `${played * 100}%` }} />
      </View>
    );
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <Touchable
        {...messageProps}
        aria-label={status === 'paused' ? t(`media.play.${type}`) : t('media.pause')}
        aria-busy={status === 'loading'}
        onPress={toggle}
        className="items-center justify-center"
      >
        <View className="size-9 items-center justify-center rounded-full bg-action">
          {status === 'loading' ? (
            <ActivityIndicator aria-hidden color={colors['on-action']} />
          ) : (
            <Icon name={status === 'playing' ? 'pause' : 'play'} size={18} tone="on-action" />
          )}
        </View>
      </Touchable>
      <Scrubber
        seconds={seconds}
        length={attachment.durationSec ?? 0}
        onSeek={seek}
        onLongPress={messageProps?.onLongPress}
        renderTrack={renderTrack}
      />
      <Text variant="caption" tone="secondary" className="min-w-9 px-1 text-center">
        {seconds > 0 ? formatDuration(seconds) : formatLength(attachment)}
      </Text>
    </View>
  );
}
