import { KNOCK_LIFETIME, MINUTE } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineNotice, Text } from '../../../shared/components';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { describeError, isRefusal, useIsOffline } from '../../../shared/services';
import { useMemberName } from '../../members';
import { useKnock } from '../hooks/useKnock';
import type { KnownKnock } from '../services/knockBook';

interface KnockControlsProps {
  buddyId: string;
  /** A button that shares the row with Knock. */
  children: ReactNode;
}

function describeOutcome(knock: KnownKnock, name: string, t: TFunction): string {
  if (knock.reply !== 'none') return t(`knocks.answers.${knock.reply}`, { name });
  if (knock.isExpired) return t('knocks.notes.unanswered');
  const minutes = KNOCK_LIFETIME / MINUTE;
  return knock.hadToWait ? t('knocks.notes.waiting', { name, minutes }) : t('knocks.notes.sent');
}

/** The Knock button, and what has become of the last knock on this buddy. */
export function KnockControls({ buddyId, children }: KnockControlsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const name = useMemberName(buddyId);
  const { knock, isSending, error, latest } = useKnock(buddyId);
  const outcome = latest && describeOutcome(latest, name, t);
  useAnnouncement(outcome);

  return (
    <View className="gap-3">
      {/* News goes above the buttons: below them, it would be out of sight in a full sheet. */}
      {outcome ? (
        <Text variant="small" tone="knock" className="text-center">
          {outcome}
        </Text>
      ) : null}
      {error && (
        <InlineNotice
          message={describeError(error, t)}
          kind={isRefusal(error, 'knocked_recently') ? 'info' : 'error'}
        />
      )}
      {/* Halves of a row, which stack when large text outgrows them. */}
      <View className="-m-1.5 flex-row flex-wrap">
        <View className="min-w-[47%] grow p-1.5">{children}</View>
        <View className="min-w-[47%] grow p-1.5">
          <Button
            label={isOffline ? t('common.offline') : t('knocks.knock')}
            icon="hand-left"
            variant="knock"
            disabled={isOffline}
            loading={isSending}
            onPress={knock}
          />
        </View>
      </View>
      <Text variant="caption" tone="hint" className="text-center">
        {t('knocks.notes.about', { name })}
      </Text>
    </View>
  );
}
