import { isReadOnly } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarNote } from './BarNote';
import { MessageForm, type MessageFormProps } from './MessageForm';

/** The bar at the foot of a conversation. It runs under the home bar, and rides on the keyboard. */
export function Composer({ conversation, onSent }: MessageFormProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="bg-bar px-3 py-2.5">
        {isReadOnly(conversation) ? (
          <BarNote
            icon={conversation.archived ? 'archive-outline' : undefined}
            message={t(`composer.readOnly.${conversation.kind}`)}
          />
        ) : (
          <MessageForm conversation={conversation} onSent={onSent} />
        )}
        <View style={{ height: insets.bottom }} />
      </View>
    </KeyboardStickyView>
  );
}
