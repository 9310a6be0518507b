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

/** By how many people share a row. */
const SIZES = {
  2: { cell: 'w-1/2 pt-3', gap: 'mb-2', avatar: 52, name: 'small' },
  3: { cell: 'w-1/3 pt-5', gap: 'mb-3', avatar: 76, name: 'body' },
  4: { cell: 'w-1/4 pt-3', gap: 'mb-2', avatar: 52, name: 'small' },
} as const;

interface ParticipantProps {
  call: Call;
  userId: string;
  isMuted: boolean;
  columns: keyof typeof SIZES;
}

export function Participant({ call, userId, isMuted, columns }: ParticipantProps): ReactElement {
  const { t } = useTranslation();
  const memberName = useMemberName(userId);
  const name = userId === useClient().userId ? t('voice.you') : memberName;
  const isHeard = useStore(call.store, (state) => state.speakingIds.includes(userId));
  const isSpeaking = isHeard && !isMuted;
  const note =
    isMuted || isSpeaking ? t(isMuted ? 'voice.status.muted' : 'voice.status.speaking') : '';
  const size = SIZES[columns];

  return (
    <View
      accessible
      role="group"
      aria-label={note ? `${name}, ${note}` : name}
      className={clsx('items-center px-1', size.cell)}
    >
      <View className={size.gap}>
        {isSpeaking && <Halo />}
        <MemberAvatar userId={userId} size={size.avatar} />
      </View>
      <Text variant={size.name} weight="medium" numberOfLines={1}>
        {name}
      </Text>
      <View className="max-w-full flex-row items-center gap-1">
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
