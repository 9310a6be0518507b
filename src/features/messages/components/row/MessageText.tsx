import type { ReactElement, ReactNode } from 'react';
import { Span, Text } from '../../../../shared/components';
import { leftToRightMarkFor } from '../../../../shared/utils/textDirection';
import { useMembers } from '../../../members';
import type { ShownMessage } from '../../../outbox';
import type { MessageGestures } from '../../hooks/useMessageGestures';
import { isLargeEmoji, splitText, type TextPart } from '../../services/textParts';

interface MessageTextProps {
  message: ShownMessage;
  gestures: MessageGestures;
}

export function MessageText({ message, gestures }: MessageTextProps): ReactElement {
  const { body, localState } = message;

  function draw(part: TextPart): ReactNode {
    const text = body.slice(part.start, part.end);
    if (part.kind === 'plain') return text;
    if (part.kind === 'mention') {
      // Among right-to-left words, the "@" would otherwise be drawn apart from its name.
      const marked = leftToRightMarkFor(body) + text;
      return <Mention key={part.start} username={part.username} text={marked} />;
    }
    return (
      <Span
        key={part.start}
        role="link"
        tone="action"
        className="underline"
        onPress={() => gestures.openLink(part.url)}
        onLongPress={gestures.openSheet}
      >
        {text}
      </Span>
    );
  }

  return (
    <Text
      variant={isLargeEmoji(message) ? 'hero' : 'body'}
      weight="regular"
      tone={localState === 'pending' ? 'secondary' : 'primary'}
    >
      {splitText(body).map(draw)}
    </Text>
  );
}

/** An "@word" that names nobody here stays plain text. */
function Mention({ username, text }: { username: string; text: string }): ReactNode {
  const { data: members } = useMembers();
  if (!members?.some((member) => member.username === username)) return text;
  return (
    <Span tone="action" weight="medium">
      {text}
    </Span>
  );
}
