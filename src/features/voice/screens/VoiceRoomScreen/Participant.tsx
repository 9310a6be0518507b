import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../../shared/components';
import { useClient } from '../../../../shared/services';
import { MemberAvatar, useMemberName } from '../../../members';
import type { Call } from '../../services/Call';
import { Halo } from './Halo';

interface ParticipantProps {
  call: Call;
  userId: string;
  isMuted: boolean;
  isSmall: boolean;
}

export function Participant({ call, userId, isMuted, isSmall }: ParticipantProps): ReactElement {
  const { t } = useTranslation();
  const memberName = useMemberName(userId);
  const name = userId === useClient().userId ? t('voice.you') : memberName;
  const isHeard = useStore(call.store, (state) => state.speakingIds.includes(userId));
  const isSpeaking = isHeard && !isMuted;
  const note =
    isMuted || isHeard ? t(isMuted ? 'voice.status.muted' : 'voice.status.speaking') : '';

  return (
    <View
      accessible
      role="group"
      aria-label={note ? `${name}, ${note}` : name}
      className={clsx('items-center px-0.5', isSmall ? 'w-1/4 pt-3' : 'w-1/3 pt-5')}
    >
      <View className={isSmall ? 'mb-2' : 'mb-3'}>
        {isSpeaking && <Halo />}
        <MemberAvatar userId={userId} size={isSmall ? 52 : 76} />
      </View>
      <Text variant={isSmall ? 'small' : 'body'} weight="medium" numberOfLines={1}>
        {name}
      </Text>
      <View className="flex-row items-center gap-1">
        {isMuted && <Icon name="mic-off-outline" size={13} tone="hint" />}
        {/* A blank keeps the line's height, so that rows stand still as people speak. */}
        <Text
          variant="caption"
          tone={isSpeaking ? 'live' : 'hint'}
          numberOfLines={1}
          className="shrink"
        >
          {note || '\u00a0'}
        </Text>
      </View>
    </View>
  );
}
