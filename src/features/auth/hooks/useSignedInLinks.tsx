import { useTranslation } from 'react-i18next';
import { useSheets, useToast } from '../../../shared/components';
import { useDevice } from '../../../shared/device/Device';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { AlreadySignedInSheet } from '../components/AlreadySignedInSheet';
import { readInvite } from '../parsing/invites';
import type { ServerLink } from '../parsing/links';
import { readResetLink } from '../parsing/resetLinks';
import { describeAuthError } from '../services/describeAuthError';
import { checkResetLink } from '../services/resets';
import { useOpenedLink } from './useOpenedLink';

/**
 * An invite leads nowhere while a member is signed in, and this explains why. A reset link works,
 * because changing a password in Settings takes the one that was forgotten.
 */
export function useSignedInLinks(): void {
  const { t } = useTranslation();
  const { allowsPlainHttp } = useDevice();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const toast = useToast();

  async function openReset(link: ServerLink): Promise<void> {
    const reset = await checkResetLink(link, allowsPlainHttp);
    await sheets.close();
    navigation.navigate('NewPassword', reset);
  }

  useOpenedLink((link) => {
    const reset = readResetLink(link);
    const invite = readInvite(link);
    if (reset) {
      openReset(reset).catch((error: unknown) => toast.error(describeAuthError(error, t)));
    } else if (invite.found === 'link') {
      sheets.open(<AlreadySignedInSheet inviteAddress={invite.address} />);
    } else {
      toast.error(t('auth.problems.brokenLink'));
    }
  });
}
