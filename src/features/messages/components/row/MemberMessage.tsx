import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCramped } from '../../../../shared/hooks/useIsCramped';
import { useClient } from '../../../../shared/services';
import { ProfileAvatar } from '../../../buddies';
import { useMessageGestures } from '../../hooks/useMessageGestures';
import type { Row } from '../../services/rows';
import { Bubble } from './Bubble';
import { FailureNote } from './FailureNote';
import { Footnote } from './Footnote';
import { ReactionChips } from './ReactionChips';
import { SenderLine } from './SenderLine';
import { SwipeToReply } from './SwipeToReply';
import { UploadNote } from './UploadNote';

export interface MemberMessageProps extends Omit<Row, 'startsDay'> {
  isReadOnly: boolean;
  onJump: (messageId: string) => void;
}

/**
 * A bubble with all that stands around it. The member's own are on the right, with no name. Large
 * text gets the avatar's column too, and the avatar moves up beside the name.
 */
export function MemberMessage({
  message,
  startsRun,
  endsRun,
  isReadOnly,
  onJump,
}: MemberMessageProps): ReactElement {
  const gestures = useMessageGestures(message, isReadOnly);
  const isCramped = useIsCramped();
  const { senderId, failedEntry } = message;
  const isOwn = senderId === useClient().userId;
  const showsSender = startsRun && !isOwn && senderId !== null;
  const avatar = showsSender && <ProfileAvatar userId={senderId} />;
  const isUploading = message.localState === 'pending' && message.attachments.length > 0;
  const footnote = isUploading ? (
    <UploadNote message={message} />
  ) : (
    <Footnote message={message} showsTime={isOwn && endsRun} />
  );

  return (
    <SwipeToReply onReply={gestures.reply}>
      {showsSender && (
        <View className="flex-row items-center gap-3.5 px-4 pb-1">
          <View className="w-8">{isCramped && avatar}</View>
          <SenderLine senderId={senderId} sentAt={message.createdAt} />
        </View>
      )}
      <View className={clsx('flex-row gap-2 px-4', !isCramped && (isOwn ? 'ml-6' : 'mr-6'))}>
        {!isCramped && <View className="w-8">{avatar}</View>}
        <View className={clsx('flex-1', isOwn ? 'items-end' : 'items-start')}>
          <Bubble message={message} isOwn={isOwn} gestures={gestures} onJump={onJump} />
          {message.reactions.length > 0 && (
            <ReactionChips message={message} isOwn={isOwn} isReadOnly={isReadOnly} />
          )}
          {failedEntry ? <FailureNote message={message} entry={failedEntry} /> : footnote}
        </View>
      </View>
    </SwipeToReply>
  );
}
