import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TouchableProps } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import type { ShownAttachment, ShownMessage } from '../../outbox';
import { isPicture } from '../services/attachments';
import { describeAttachment } from '../services/describeAttachment';
import { itemsOf } from '../services/mediaList';
import { FileCard } from './FileCard';
import { PictureGrid } from './PictureGrid';
import { VoiceClip } from './VoiceClip';

interface MessageAttachmentsProps {
  message: ShownMessage;
  /** The long press and the spoken actions, which each control here takes over from the bubble. */
  messageProps: TouchableProps;
}

export function MessageAttachments({
  message,
  messageProps,
}: MessageAttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { attachments, localState } = message;

  function propsFor(attachment: ShownAttachment): TouchableProps {
    const open = (): void =>
      navigation.navigate('MediaViewer', { attachmentId: attachment.id, among: itemsOf(message) });
    return {
      ...messageProps,
      'aria-label': describeAttachment(attachment, t),
      onPress: localState ? undefined : open,
    };
  }

  return (
    <View>
      <PictureGrid pictures={attachments.filter(isPicture)} propsFor={propsFor} />
      {attachments
        .filter((attachment) => !isPicture(attachment))
        .map((other) =>
          other.type === 'voice' ? (
            <VoiceClip key={other.id} clip={other} messageProps={messageProps} />
          ) : (
            <FileCard key={other.id} file={other} {...propsFor(other)} />
          ),
        )}
    </View>
  );
}
