import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, PINNED_TEXT_GROWTH, Text } from '../../../shared/components';
import { useClient } from '../../../shared/services';
import { useMemberName } from '../../members';
import { useQuoteText } from '../hooks/useQuoteText';
import type { Draft } from '../services/draft';
import { useDrafts } from '../services/Drafts';

interface DraftBarProps {
  conversationId: string;
  draft: Draft;
}

/** The message being edited or replied to, if there is one. */
export function DraftBar({ conversationId, draft }: DraftBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useClient();
  const drafts = useDrafts();
  const { edit, replyTo } = draft;
  const quote = edit?.original ?? replyTo;
  const name = useMemberName(quote?.senderId ?? null);
  const quoted = useQuoteText(conversationId, quote);
  if (!quote) return null;

  const replying =
    quote.senderId === userId ? t('composer.replyingToSelf') : t('composer.replyingTo', { name });
  return (
    <View className="flex-row items-center gap-3 pl-2">
      <Icon name={edit ? 'create-outline' : 'arrow-undo-outline'} size={20} tone="action" />
      <View accessible className="flex-1">
        <Text
          variant="small"
          weight="medium"
          tone="action"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
        >
          {edit ? t('composer.editing') : replying}
        </Text>
        <Text
          variant="small"
          tone="hint"
          numberOfLines={1}
          maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
          className="text-left"
        >
          {quoted}
        </Text>
      </View>
      <IconButton
        icon="close"
        iconSize={20}
        tone="secondary"
        className="-ml-3"
        label={t(edit ? 'composer.cancelEdit' : 'composer.cancelReply')}
        onPress={() => drafts.update(conversationId, edit ? { edit: null } : { replyTo: null })}
      />
    </View>
  );
}
