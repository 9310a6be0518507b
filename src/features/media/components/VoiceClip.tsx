import type { ReactElement } from 'react';
import type { TouchableProps } from '../../../shared/components';
import type { ShownAttachment } from '../../outbox';
import { useClip } from '../hooks/useClip';
import { PlayerControls } from './PlayerControls';

interface VoiceClipProps {
  clip: ShownAttachment;
  messageProps?: TouchableProps;
}

export function VoiceClip({ clip, messageProps }: VoiceClipProps): ReactElement {
  return <PlayerControls attachment={clip} transport={useClip(clip)} messageProps={messageProps} />;
}
