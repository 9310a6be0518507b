import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '../../../shared/components';
import { MemberAvatar, useMemberName } from '../../members';
import { useOpenProfile } from '../hooks/useOpenProfile';

/** An avatar of 32 that opens the member's profile. Its target reaches past it, to 44. */
export function ProfileAvatar({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const name = useMemberName(userId);
  const openProfile = useOpenProfile(userId);
  return (
    <Touchable
      aria-label={t('buddies.profile.open', { name })}
      onPress={openProfile}
      className="-m-1.5 p-1.5"
    >
      <MemberAvatar userId={userId} size={32} />
    </Touchable>
  );
}
