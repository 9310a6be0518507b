import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** A bubble with all that stands around it. The member's own are on the right, with no name. */
export function MemberMessage({
  message,
  startsRun,
  endsRun,
  isReadOnly,
  onJump,
}: MemberMessageProps): ReactElement {
  const gestures = useMessageGestures(message, isReadOnly);
  const { senderId, failedEntry } = message;
  const isOwn = senderId === useClient().userId;
  const showsSender = startsRun && !isOwn && senderId !== null;
  const isUploading = message.localState === 'pending' && message.attachments.length > 0;
  const footnote = isUploading ? (
    <UploadNote message={message} />
  ) : (
    <Footnote message={message} showsTime={isOwn && endsRun} />
  );

  return (
    <SwipeToReply onReply={gestures.reply}>
      {showsSender && <SenderLine senderId={senderId} sentAt={message.createdAt} />}
      <View className={clsx('flex-row gap-2 pl-4', isOwn ? 'pr-4' : 'pr-10')}>
        <View className="w-8">{showsSender && <ProfileAvatar userId={senderId} />}</View>
        <View className={clsx('flex-1', isOwn ? 'items-end pl-6' : 'items-start')}>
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
