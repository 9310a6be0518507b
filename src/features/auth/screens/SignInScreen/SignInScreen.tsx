import { zodResolver } from '@hookform/resolvers/zod';
import { displayAddress } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormScreen,
  PasswordField,
  ScreenHeader,
  useSheets,
} from '../../../../shared/components';
import { useDevice } from '../../../../shared/device/Device';
import { AddressField, UsernameField } from '../../components/fields';
import { FormIntro } from '../../components/FormIntro';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useAuthState } from '../../hooks/useAuthState';
import { useConfirmSwitch } from '../../hooks/useConfirmSwitch';
import { useSubmission } from '../../hooks/useSubmission';
import { signInFormSchema } from '../../parsing/formSchemas';
import { readInvite } from '../../parsing/invites';
import { readResetLink } from '../../parsing/resetLinks';
import { createSession } from '../../services/accounts';
import { useAuth } from '../../services/Auth';
import { findServer } from '../../services/findServer';
import { ForgottenPasswordSheet } from './ForgottenPasswordSheet';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { allowsPlainHttp } = useDevice();
  const auth = useAuth();
  const sheets = useSheets();
  const confirmSwitch = useConfirmSwitch();
  const state = useAuthState();
  const expired = state.status === 'expired' ? state.account : null;
  const form = useForm({
    resolver: zodResolver(signInFormSchema(t)),
    defaultValues: {
      address: displayAddress(expired?.server.baseUrl ?? ''),
      username: expired?.username ?? '',
      password: '',
    },
  });
  const { control, setFocus, setValue } = form;

  const submission = useSubmission(form, async ({ address, ...credentials }) => {
    const server = await findServer(address, allowsPlainHttp);
    if (!(await confirmSwitch(server, credentials.username))) return;
    await auth.signIn(await createSession(server, credentials));
  });

  function takePastedLink(text: string): void {
    if (readResetLink(text)) return auth.links.open(text);
    const invite = readInvite(text);
    if (invite.found !== 'link') return;
    // The field must show where the password will go, which a pasted message would hide.
    setValue('address', displayAddress(invite.address), { shouldValidate: true });
  }

  const intro = expired
    ? t('auth.signIn.expired', { name: expired.server.name, username: expired.username })
    : t('auth.signIn.intro');

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={<SubmitFooter label={t('auth.signIn.submit')} {...submission} />}
    >
      <FormIntro title={t('auth.signIn.title')} body={intro} />
      <AddressField
        control={control}
        name="address"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={takePastedLink}
        onSubmitEditing={() => setFocus('username')}
      />
      <UsernameField
        control={control}
        name="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={submission.onSubmit}
      />
      <Button
        label={t('auth.forgotten.title')}
        variant="plain"
        size="medium"
        className="-ml-4 -mt-3 self-start"
        onPress={() => sheets.open(<ForgottenPasswordSheet />)}
      />
    </FormScreen>
  );
}
