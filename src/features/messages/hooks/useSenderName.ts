import { useTranslation } from 'react-i18next';
import { useClient } from '../../../shared/services';
import { useMemberName } from '../../members';

/** A member's name, or "You". */
export function useSenderName(senderId: string | null): string {
  const { t } = useTranslation();
  const name = useMemberName(senderId);
  return senderId === useClient().userId ? t('members.you') : name;
}
