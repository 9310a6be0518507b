import { zodResolver } from '@hookform/resolvers/zod';
import { displayAddress } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormScreen, ScreenHeader } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { NewPasswordField, UsernameField } from '../../components/fields';
import { FormIntro } from '../../components/FormIntro';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useConfirmSwitch } from '../../hooks/useConfirmSwitch';
import { useSubmission } from '../../hooks/useSubmission';
import { accountFormSchema } from '../../parsing/formSchemas';
import { createAccount } from '../../services/accounts';
import { useAuth } from '../../services/Auth';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>): ReactElement {
  const { server, inviteCode } = route.params;
  const { t } = useTranslation();
  const auth = useAuth();
  const confirmSwitch = useConfirmSwitch();
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { username: '', displayName: '', password: '' },
  });
  const { control, setFocus } = form;

  const submission = useSubmission(form, async (values) => {
    if (!(await confirmSwitch(server, values.username))) return;
    await auth.signIn(await createAccount(server, { ...values, inviteCode }));
  });

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={<SubmitFooter label={t('auth.createAccount.submit')} {...submission} />}
    >
      <FormIntro
        title={t('auth.createAccount.title', { name: server.name })}
        body={t('auth.createAccount.intro', { address: displayAddress(server.baseUrl) })}
      />
      <UsernameField
        control={control}
        name="username"
        autoComplete="username-new"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <FormField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
