import type { User } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components';
import { KnockControls } from '../../knocks';
import { MemberAvatar, useMember, useMemberName } from '../../members';
import { JoinVoiceButton } from '../../voice';
import { usePresence } from '../hooks/usePresence';
import { statusLine } from '../services/groups';
import { MessageButton } from './MessageButton';

export function ProfileSheet({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const member = useMember(userId);
  const name = useMemberName(userId);
  return (
    <View className="pt-3">
      <View className="items-center pb-3">
        <MemberAvatar userId={userId} size={88} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {name}
      </Text>
      {member && !member.removed ? (
        <Details buddy={member} />
      ) : (
        <Text tone="hint" className="py-3 text-center">
          {t('buddies.profile.gone', { name })}
        </Text>
      )}
    </View>
  );
}

function Details({ buddy }: { buddy: User }): ReactElement {
  const { t } = useTranslation();
  const { group, status, callConversationId } = usePresence(buddy.id);
  const line = statusLine(status);
  const handle = `@${buddy.username}`;
  return (
    <View className="gap-3">
      <View className="gap-2 pb-2">
        <Text variant="small" tone="hint" className="text-center">
          {group === 'unknown' ? handle : `${handle} · ${t(`buddies.groups.${group}`)}`}
        </Text>
        {line ? (
          <Text tone="secondary" className="text-center">
            {line}
          </Text>
        ) : null}
      </View>
      {callConversationId ? <JoinVoiceButton conversationId={callConversationId} /> : null}
      <KnockControls buddyId={buddy.id}>
        <MessageButton buddyId={buddy.id} />
      </KnockControls>
    </View>
  );
}
