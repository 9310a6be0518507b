import { zodResolver } from '@hookform/resolvers/zod';
import { visibleText } from '@porchlight/contract';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { useAppNavigation } from '../../../../shared/navigation/routes';
import { useOpenedLink } from '../../hooks/useOpenedLink';
import { welcomeFormSchema, type WelcomeValues } from '../../parsing/formSchemas';
import { readInvite } from '../../parsing/invites';
import type { ServerLink } from '../../parsing/links';
import { checkInvite } from '../../services/accounts';
import { describeAuthError } from '../../services/describeAuthError';
import { ConnectionError, findServer } from '../../services/findServer';
import { checkResetLink } from '../../services/resets';

interface InviteForm {
  form: UseFormReturn<WelcomeValues, unknown, ServerLink>;
  /** A bare code names no server. */
  needsAddress: boolean;
  suggestAddressFrom: (text: string) => void;
  paste: () => Promise<void>;
  submit: () => void;
}

function isBareCode(text: string): boolean {
  return readInvite(text).found === 'code';
}

/** Takes an invite or a reset link that is typed, pasted or opened, and leads to its screen. */
export function useInviteForm(): InviteForm {
  const { t } = useTranslation();
  const { allowsPlainHttp, clipboard } = useDevice();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const form = useForm<WelcomeValues, unknown, ServerLink>({
    resolver: zodResolver(welcomeFormSchema(t)),
    defaultValues: { invite: '', address: '' },
  });
  const needsAddress = isBareCode(useWatch({ control: form.control, name: 'invite' }));

  async function check(link: ServerLink): Promise<void> {
    const text = form.getValues('invite');
    // A slow server may answer after the member has moved on to another invite or screen.
    const isStillWanted = (): boolean =>
      form.getValues('invite') === text && navigation.isFocused();
    try {
      if (link.kind === 'reset') {
        const reset = await checkResetLink(link, allowsPlainHttp);
        if (isStillWanted()) navigation.navigate('NewPassword', reset);
        return;
      }
      const server = await findServer(link.address, allowsPlainHttp);
      await checkInvite(server, link.code);
      if (isStillWanted()) navigation.navigate('CreateAccount', { server, inviteCode: link.code });
    } catch (error) {
      const field = error instanceof ConnectionError && isBareCode(text) ? 'address' : 'invite';
      if (isStillWanted()) form.setError(field, { message: describeAuthError(error, t) });
    }
  }

  function submit(): void {
    void form.handleSubmit(check)();
  }

  function suggestAddressFrom(text: string): void {
    const invite = readInvite(text);
    if (invite.found !== 'code' || !invite.address) return;
    form.setValue('address', invite.address);
    form.clearErrors('address');
  }

  async function paste(): Promise<void> {
    const text = visibleText(await clipboard.read());
    if (text === '') return form.setError('invite', { message: t('auth.problems.nothingToPaste') });
    form.setValue('invite', text, { shouldValidate: true });
    suggestAddressFrom(text);
  }

  useOpenedLink((link) => {
    void sheets.close();
    navigation.popTo('Welcome');
    form.setValue('invite', link);
    submit();
  });

  return { form, needsAddress, suggestAddressFrom, paste, submit };
}
