import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable, useSheets } from '../../../../shared/components';
import { useClient } from '../../../../shared/services';
import { spokenActions } from '../../../../shared/utils/spokenActions';
import type { ShownMessage } from '../../../outbox';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { WhoReacted } from '../sheets/WhoReacted';

interface ReactionChipsProps {
  message: ShownMessage;
  isOwn: boolean;
  isReadOnly: boolean;
}

/** A tap adds or takes back the member's own, and a long press shows who reacted. */
export function ReactionChips({ message, isOwn, isReadOnly }: ReactionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { device, userId } = useClient();
  const sheets = useSheets();
  const { toggleReaction } = useMessageWrites(message);

  function showWho(): void {
    device.haptics.light();
    sheets.open(<WhoReacted opened={message} />);
  }

  return (
    <View
      className={clsx('-mb-1.5 max-w-full flex-row flex-wrap gap-x-1.5', isOwn && 'justify-end')}
    >
      {message.reactions.map(({ emoji, userIds }) => (
        <Touchable
          key={emoji}
          aria-label={t('messages.reactions.chip', { emoji, count: userIds.length })}
          aria-selected={userIds.includes(userId)}
          {...spokenActions([{ label: t('messages.actions.whoReacted'), run: showWho }])}
          onPress={isReadOnly ? showWho : () => toggleReaction(emoji)}
          onLongPress={showWho}
          className="justify-center py-1"
        >
          <View
            className={clsx(
              'min-h-8 flex-row items-center gap-1 rounded-full border bg-field px-2.5',
              userIds.includes(userId) ? 'border-action' : 'border-transparent',
            )}
          >
            <Text variant="small">{emoji}</Text>
            <Text variant="small" weight="medium" tone="secondary">
              {userIds.length}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
