import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton, useSheets } from '../../../../shared/components';
import { useClient } from '../../../../shared/services';
import { EmojiButton, EmojiPicker } from '../../../emoji';
import type { ShownMessage } from '../../../outbox';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { hasReacted } from '../../services/abilities';

const QUICK_EMOJI = ['❤️', '😂', '👍', '🙌', '😮', '😢'];
/** A narrower phone leaves out the last, so that every target stays 44 wide. */
const WIDTH_FOR_ALL = 360;

export function QuickReactions({ message }: { message: ShownMessage }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useClient();
  const sheets = useSheets();
  const { setReaction, toggleReaction } = useMessageWrites(message);
  const offered = useSafeAreaFrame().width < WIDTH_FOR_ALL ? QUICK_EMOJI.slice(0, -1) : QUICK_EMOJI;

  function toggle(emoji: string): void {
    toggleReaction(emoji);
    void sheets.close();
  }

  function add(emoji: string): void {
    setReaction(emoji, true);
    void sheets.close();
  }

  return (
    <View className="flex-row justify-between py-2">
      {offered.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={t('messages.actions.reactWith', { emoji })}
          selected={hasReacted(message, emoji, userId)}
          onPress={() => toggle(emoji)}
        />
      ))}
      <IconButton
        icon="add"
        variant="quiet"
        label={t('messages.actions.moreEmoji')}
        onPress={() => sheets.open(<EmojiPicker onPick={add} />, { hasOwnList: true })}
      />
    </View>
  );
}
