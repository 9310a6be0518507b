import { zodResolver } from '@hookform/resolvers/zod';
import { displayAddress, LIMITS } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormScreen, PasswordField, ScreenHeader } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { refusalOf } from '../../../../shared/services';
import { UsernameField } from '../../components/fields';
import { FormIntro } from '../../components/FormIntro';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useConfirmSwitch } from '../../hooks/useConfirmSwitch';
import { accountFormSchema } from '../../parsing/formSchemas';
import { createAccount } from '../../services/accounts';
import { useAuth } from '../../services/Auth';
import { describeAuthError } from '../../services/describeAuthError';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>): ReactElement {
  const { server, inviteCode } = route.params;
  const { t } = useTranslation();
  const auth = useAuth();
  const confirmSwitch = useConfirmSwitch();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: { username: '', displayName: '', password: '' },
  });

  const join = handleSubmit(async (values) => {
    if (!(await confirmSwitch(server, values.username))) return;
    try {
      await auth.signIn(await createAccount(server, { ...values, inviteCode }));
    } catch (error) {
      const field = accountFormSchema.keyof().safeParse(refusalOf(error)?.field).data;
      setError(field ?? 'root', { message: describeAuthError(error, t) }, { shouldFocus: true });
    }
  });

  function submit(): void {
    if (!formState.isSubmitting) void join();
  }

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={
        <SubmitFooter
          label={t('auth.createAccount.submit')}
          error={formState.errors.root?.message}
          isSubmitting={formState.isSubmitting}
          onSubmit={submit}
        />
      }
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
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.createAccount.passwordHint', { min: LIMITS.password.min })}
        autoComplete="new-password"
        passwordRules={`minlength: ${LIMITS.password.min};`}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
    </FormScreen>
  );
}
