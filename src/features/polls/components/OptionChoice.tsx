import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AvatarStack,
  CheckMark,
  Text,
  Touchable,
  type TouchableProps,
} from '../../../shared/components';
import { MemberAvatar } from '../../members';
import type { Tally } from '../hooks/useTallies';
import { VoterNames } from './VoterNames';

const MOST_AVATARS = 3;

interface OptionChoiceProps extends Pick<
  TouchableProps,
  'role' | 'disabled' | 'onPress' | 'onLongPress'
> {
  tally: Tally;
  showsNames: boolean;
}

/** An option of an open poll, with the people who chose it. */
export function OptionChoice({ tally, showsNames, ...props }: OptionChoiceProps): ReactElement {
  const { option, isChosen, voterIds, names, spoken } = tally;
  return (
    <Touchable
      {...props}
      aria-label={spoken}
      aria-checked={isChosen}
      className={clsx(
        'rounded-field border bg-field',
        isChosen ? 'border-action' : 'border-transparent',
      )}
    >
      <View
        className={clsx(
          'min-h-12 flex-row items-center gap-2 px-3 py-2',
          props.disabled && 'opacity-60',
        )}
      >
        <CheckMark checked={isChosen} size={22} />
        <View className="flex-1">
          {/* The voters drop under the option where both don't fit. */}
          <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <Text className="max-w-full">{option}</Text>
            {!showsNames && voterIds.length > 0 && <Voters voterIds={voterIds} />}
          </View>
          {showsNames && <VoterNames names={names} />}
        </View>
      </View>
    </Touchable>
  );
}

function Voters({ voterIds }: { voterIds: string[] }): ReactElement {
  const { t } = useTranslation();
  // The count of the rest takes the last avatar's place.
  const shown = voterIds.length > MOST_AVATARS ? MOST_AVATARS - 1 : voterIds.length;
  return (
    <View className="flex-row items-center gap-1">
      <AvatarStack max={shown}>
        {voterIds.map((userId) => (
          <MemberAvatar key={userId} userId={userId} size={24} />
        ))}
      </AvatarStack>
      {shown < voterIds.length && (
        <Text variant="caption" weight="medium" tone="secondary">
          {t('polls.moreVoters', { count: voterIds.length - shown })}
        </Text>
      )}
    </View>
  );
}
