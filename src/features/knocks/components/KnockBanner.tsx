import { SECOND, type KnockAnswer } from '@porchlight/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, PINNED_TEXT_GROWTH, useToast } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import { useIsForeground } from '../../../shared/hooks/useIsForeground';
import { useClient, useIsOffline } from '../../../shared/services';
import { formatClockTime } from '../../../shared/utils/dates';
import { useBuddies, useMemberName } from '../../members';
import { nextToShow, type KnownKnock } from '../services/knockBook';
import { useKnocks } from '../services/Knocks';
import { KnockCard } from './KnockCard';

const ANSWER_READING_TIME = 10 * SECOND;

/** Shows one thing at a time: a friend's knock, or their answer to the member's own. */
export function KnockBanner(): ReactElement | null {
  const { userId } = useClient();
  const book = useStore(useKnocks().store);
  const buddies = useBuddies();
  const knocks = book.knocks.filter(({ fromId, toId }) =>
    buddies.some(({ id }) => id === fromId || id === toId),
  );
  const knock = nextToShow({ ...book, knocks }, userId);

  if (!knock) return null;
  if (knock.reply === 'none') return <Question key={knock.id} knock={knock} />;
  return <Answer key={knock.id} knock={knock} answer={knock.reply} />;
}

function Question({ knock }: { knock: KnownKnock }): ReactElement {
  const { t } = useTranslation();
  const knocks = useKnocks();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { id, fromId, isExpired } = knock;
  const name = useMemberName(fromId);

  function reply(answer: KnockAnswer): void {
    void knocks.reply(id, answer);
    if (isOffline) toast.show(t('knocks.replyWaits'));
  }

  return (
    <KnockCard
      buddyId={fromId}
      title={t('knocks.knocked', { name })}
      detail={isExpired ? t('knocks.expired') : t('knocks.question')}
      onDismiss={isExpired ? () => knocks.dismiss(id) : undefined}
    >
      <View className="flex-row gap-3">
        {(['not_now', 'here'] as const).map((answer) => (
          <Button
            key={answer}
            label={t(`knocks.replies.${answer}`)}
            variant={answer === 'here' ? 'knock' : 'quiet'}
            size="medium"
            maxFontSizeMultiplier={PINNED_TEXT_GROWTH}
            disabled={isExpired}
            onPress={() => reply(answer)}
            className="flex-1"
          />
        ))}
      </View>
    </KnockCard>
  );
}

function Answer({ knock, answer }: { knock: KnownKnock; answer: KnockAnswer }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const knocks = useKnocks();
  const isForeground = useIsForeground();
  const { id, toId, sentAt } = knock;
  const name = useMemberName(toId);

  useEffect(() => {
    if (!isForeground) return undefined;
    return clock.after(ANSWER_READING_TIME, () => knocks.dismiss(id));
  }, [clock, id, isForeground, knocks]);

  return (
    <KnockCard
      buddyId={toId}
      title={t(`knocks.answers.${answer}`, { name })}
      detail={t('knocks.yourKnockAt', { time: formatClockTime(sentAt) })}
      onDismiss={() => knocks.dismiss(id)}
    />
  );
}
