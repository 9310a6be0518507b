import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '../../../shared/components';
import { AlreadySignedInSheet } from '../components/AlreadySignedInSheet';
import { readInvite } from '../parsing/invites';
import { useOpenedLink } from './useOpenedLink';

/** Explains why an invite leads nowhere while a member is signed in. */
export function useSignedInLinks(): void {
  const { t } = useTranslation();
  const sheets = useSheets();
  const toast = useToast();
  useOpenedLink((link) => {
    const invite = readInvite(link);
    if (invite.found === 'link')
      sheets.open(<AlreadySignedInSheet inviteAddress={invite.address} />);
    else toast.error(t('auth.problems.brokenLink'));
  });
}
