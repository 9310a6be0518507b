import type { User } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useOpenDm } from '../../hooks/useOpenDm';

/** Two names longer than this would make the button grow over the list. */
const LONGEST_PAIR = 24;

function labelFor(buddies: User[], t: TFunction): string {
  const [first, second] = buddies.map((buddy) => buddy.displayName);
  if (first === undefined) return t('dms.pickSomeone');
  if (second === undefined) return t('dms.messageOne', { first });
  const isShortPair = buddies.length === 2 && (first + second).length <= LONGEST_PAIR;
  if (isShortPair) return t('dms.messageTwo', { first, second });
  return t('dms.messageMany', { total: buddies.length });
}

export function OpenDmButton({ buddies }: { buddies: User[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { open, canOpen, isOpening } = useOpenDm(
    buddies.map((buddy) => buddy.id),
    (conversationId) => navigation.replace('Conversation', { conversationId }),
  );
  return (
    <Button
      label={labelFor(buddies, t)}
      disabled={buddies.length === 0 || !canOpen}
      loading={isOpening}
      onPress={open}
      className="mx-5 my-3"
    />
  );
}
