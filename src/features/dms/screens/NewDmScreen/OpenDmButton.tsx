import type { User } from '@porchlight/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../../shared/components';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useOpenDm } from '../../hooks/useOpenDm';

/** More characters of names than this would make the button grow over the list. */
const ROOM_FOR_NAMES = 24;

function labelFor(buddies: User[], fontScale: number, t: TFunction): string {
  const names = buddies.map((buddy) => buddy.displayName);
  const [first, second] = names;
  if (first === undefined) return t('dms.pickSomeone');
  if (names.length > 2 || names.join('').length > ROOM_FOR_NAMES / fontScale) {
    return t('dms.messageCount', { count: names.length });
  }
  if (second === undefined) return t('dms.messageOne', { first });
  return t('dms.messageTwo', { first, second });
}

export function OpenDmButton({ buddies }: { buddies: User[] }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const { open, canOpen, isOpening } = useOpenDm(
    buddies.map((buddy) => buddy.id),
    (conversationId) => navigation.replace('Conversation', { conversationId }),
  );
  return (
    <Button
      label={labelFor(buddies, fontScale, t)}
      disabled={buddies.length === 0 || !canOpen}
      loading={isOpening}
      onPress={open}
      className="mx-5 my-3"
    />
  );
}
