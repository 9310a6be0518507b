import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../../shared/components';
import { summarizeMessage } from '../../../conversations';
import { MessageAttachments } from '../../../media';
import type { ShownMessage } from '../../../outbox';
import { PollCard } from '../../../polls';
import type { MessageGestures } from '../../hooks/useMessageGestures';
import { isLargeEmoji } from '../../services/textParts';
import { MessageText } from './MessageText';
import { QuotedMessage } from './QuotedMessage';

/** A finger that only starts a scroll on a bubble has left again by then. */
const PRESS_DELAY = 100;
const LONG_PRESS_DELAY = 300;

interface BubbleProps {
  message: ShownMessage;
  isOwn: boolean;
  gestures: MessageGestures;
  onJump: (messageId: string) => void;
}

/** The fill and the padding. Large emoji stand bare. */
function frameOf(message: ShownMessage, isOwn: boolean): string | undefined {
  const { attachments, localState, replyTo } = message;
  if (isLargeEmoji(message) && !replyTo) return undefined;
  const ownFill = localState === 'pending' ? 'bg-bubble-own/70' : 'bg-bubble-own';
  return clsx(
    // A tower of combining marks would otherwise cover the messages around it.
    'overflow-hidden',
    isOwn ? ownFill : 'bg-bubble-friend',
    attachments.length > 0 ? 'p-1' : 'gap-1.5 px-3.5 py-2.5',
  );
}

/** Text and files take the width that they need. The rest have none of their own. */
function widthOf({ attachments, poll }: ShownMessage): string | undefined {
  if (poll) return 'w-72';
  return attachments.some(({ type }) => type !== 'file') ? 'w-64' : undefined;
}

export function Bubble({ message, isOwn, gestures, onJump }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { attachments, body, conversationId, deleted, poll, replyTo } = message;
  const shape = clsx('max-w-full rounded-bubble', isOwn ? 'rounded-br-md' : 'rounded-bl-md');

  if (deleted) {
    return (
      <View {...gestures.spoken} className={clsx(shape, 'border border-white/15 px-3.5 py-2.5')}>
        <Text variant="small" tone="hint">
          {summarizeMessage(message, t)}
        </Text>
      </View>
    );
  }

  const hasFiles = attachments.length > 0;
  const longPress = {
    unstable_pressDelay: PRESS_DELAY,
    delayLongPress: LONG_PRESS_DELAY,
    onLongPress: gestures.openSheet,
  };
  return (
    // Not one element to a screen reader, which could then not reach the controls inside it.
    <Touchable
      accessible={false}
      role="none"
      {...longPress}
      className={clsx(shape, 'justify-center', frameOf(message, isOwn), widthOf(message))}
    >
      {replyTo && (
        <View className={clsx(hasFiles && 'p-1.5')}>
          <QuotedMessage
            conversationId={conversationId}
            quote={replyTo}
            onJump={onJump}
            onLongPress={gestures.openSheet}
          />
        </View>
      )}
      {hasFiles && (
        <MessageAttachments
          message={message}
          messageProps={{
            ...longPress,
            ...gestures.spoken,
            accessibilityHint: gestures.spoken['aria-label'],
          }}
        />
      )}
      {body !== '' && (
        <View {...gestures.spoken} className={clsx(hasFiles && 'px-2.5 py-1.5')}>
          <MessageText message={message} gestures={gestures} />
        </View>
      )}
      {poll && (
        <PollCard
          key={message.id}
          message={message}
          poll={poll}
          spoken={gestures.spoken}
          onLongPress={gestures.openSheet}
        />
      )}
    </Touchable>
  );
}
