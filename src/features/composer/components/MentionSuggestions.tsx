import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../../shared/components';
import { useClient } from '../../../shared/services';
import type { ConversationDetails } from '../../conversations';
import { MemberAvatar, useMembers } from '../../members';
import { suggestMembers } from '../services/mentionSuggestions';

interface MentionSuggestionsProps {
  conversation: ConversationDetails;
  /** What has been typed after the "@". */
  typed: string;
  onPick: (username: string) => void;
}

/** One row, so that a small phone with its keyboard up still shows the conversation. */
export function MentionSuggestions({
  conversation,
  typed,
  onPick,
}: MentionSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useClient();
  const { data: members = [] } = useMembers();
  const others = members.filter(({ id }) => id !== userId);
  const suggested = suggestMembers(others, conversation, typed);
  if (suggested.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      className="-mx-3"
      contentContainerClassName="gap-2 px-3"
    >
      {suggested.map(({ id, username, displayName }) => (
        <View key={id} className="max-w-64">
          <Chip
            label={
              displayName.toLowerCase() === username ? displayName : `@${username} · ${displayName}`
            }
            aria-label={t('composer.mention', { name: displayName, username })}
            leading={<MemberAvatar userId={id} size={28} />}
            onPress={() => onPick(username)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
