import { mayClosePoll } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSelf } from '../../members';
import type { ShownMessage } from '../../outbox';
import { useAskToClose } from '../hooks/useAskToClose';

interface PollActionsProps {
  message: ShownMessage;
  hasVotes: boolean;
  isOpen: boolean;
  isInRoom: boolean;
  showsNames: boolean;
  onToggleNames: () => void;
}

export function PollActions({
  message,
  hasVotes,
  isOpen,
  isInRoom,
  showsNames,
  onToggleNames,
}: PollActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useSelf();
  const askToClose = useAskToClose(message);
  const { id, conversationId, senderId, localState } = message;
  const who = { isAuthor: senderId === me?.id, isHost: me?.role === 'host', isInRoom };
  const canClose = isOpen && !localState && mayClosePoll(who);
  // Retry cannot mend a poll whose closing time passed while it waited to be sent.
  const canEdit = localState === 'failed';
  if (!hasVotes && !canClose && !canEdit) return null;

  return (
    <View className="-mb-3 -mt-1.5 flex-row flex-wrap justify-between gap-x-4">
      {hasVotes && (
        <Action
          label={t(showsNames ? 'polls.hideVoters' : 'polls.showVoters')}
          onPress={onToggleNames}
        />
      )}
      {canClose && <Action label={t('polls.close.action')} onPress={() => void askToClose()} />}
      {canEdit && (
        <Action
          label={t('polls.editUnsent')}
          onPress={() => navigation.navigate('PollComposer', { conversationId, unsentId: id })}
        />
      )}
    </View>
  );
}

function Action({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} className="justify-center">
      <Text variant="small" weight="medium" tone="action">
        {label}
      </Text>
    </Touchable>
  );
}
