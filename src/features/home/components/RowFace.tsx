import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../shared/components';
import { useIsCramped } from '../../../shared/hooks/useIsCramped';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { ConversationAvatar } from '../../conversations';

interface RowFaceProps {
  conversationId: string;
  title: string;
  preview: string;
  when: string | null;
  isBold: boolean;
}

/** What a conversation's row draws. Most steps of a delivery change none of its props. */
export const RowFace = memo(function RowFace({
  conversationId,
  title,
  preview,
  when,
  isBold,
}: RowFaceProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const time = when !== null && (
    <Text variant="caption" tone="hint" maxFontSizeMultiplier={1.5}>
      {when}
    </Text>
  );
  return (
    <Touchable
      aria-label={[title, isBold && t('home.newMessages'), when, preview]
        .filter(Boolean)
        .join(', ')}
      className="flex-row items-center gap-3 px-5 py-2.5"
      onPress={() => navigation.navigate('Conversation', { conversationId })}
    >
      <ConversationAvatar conversationId={conversationId} />
      <View className="flex-1">
        <Text weight={isBold ? 'bold' : 'regular'} numberOfLines={1} className="text-left">
          {title}
        </Text>
        <Text variant="small" tone="hint" numberOfLines={1} className="text-left">
          {preview}
        </Text>
        {isCramped && time}
      </View>
      {!isCramped && time}
    </Touchable>
  );
});
