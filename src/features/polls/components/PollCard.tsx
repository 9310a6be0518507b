import { isReadOnly, type Poll } from '@porchlight/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { Text } from '../../../shared/components';
import { useNow } from '../../../shared/hooks/useNow';
import { useConversation } from '../../conversations';
import type { ShownMessage } from '../../outbox';
import { useTallies } from '../hooks/useTallies';
import { useVote } from '../hooks/useVote';
import { describePoll } from '../services/describePoll';
import { OptionChoice } from './OptionChoice';
import { OptionResult } from './OptionResult';
import { PollActions } from './PollActions';

interface PollCardProps {
  message: ShownMessage;
  poll: Poll;
  /** What stands for the whole message to a screen reader. */
  spoken: AccessibilityProps;
  onLongPress: () => void;
}

/** A poll inside its bubble. A list that recycles rows gives it the message's id as its key. */
export function PollCard({ message, poll, spoken, onLongPress }: PollCardProps): ReactElement {
  const { t } = useTranslation();
  const [showsNames, setShowsNames] = useState(false);
  const conversation = useConversation(message.conversationId);
  const tallies = useTallies(poll);
  const vote = useVote(message, poll);
  const status = describePoll(poll, useNow(), t);
  const isLocked = !conversation || isReadOnly(conversation) || message.localState === 'failed';

  return (
    <View className="gap-2 py-1">
      <View {...spoken} accessibilityValue={{ text: status }}>
        <Text weight="bold">{poll.question}</Text>
        <Text variant="caption" tone="hint">
          {status}
        </Text>
      </View>
      {tallies.map((tally, index) =>
        poll.closed ? (
          <OptionResult key={tally.option} tally={tally} showsNames={showsNames} />
        ) : (
          <OptionChoice
            key={tally.option}
            tally={tally}
            showsNames={showsNames}
            role={poll.multi ? 'checkbox' : 'radio'}
            disabled={isLocked}
            onPress={() => vote(index)}
            onLongPress={onLongPress}
          />
        ),
      )}
      <PollActions
        message={message}
        hasVotes={poll.votes.length > 0}
        isOpen={!poll.closed && !isLocked}
        isInRoom={conversation?.kind === 'room'}
        showsNames={showsNames}
        onToggleNames={() => setShowsNames(!showsNames)}
      />
    </View>
  );
}
