import { zodResolver } from '@hookform/resolvers/zod';
import { displayAddress, resetPasswordSchema } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, ScreenHeader, useToast } from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { NewPasswordField } from '../../components/fields';
import { FormIntro } from '../../components/FormIntro';
import { SubmitFooter } from '../../components/SubmitFooter';
import { useConfirmSwitch } from '../../hooks/useConfirmSwitch';
import { useSubmission } from '../../hooks/useSubmission';
import { useAuth } from '../../services/Auth';
import { resetPassword } from '../../services/resets';

export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>): ReactElement {
  const { server, username } = route.params;
  const { t } = useTranslation();
  const auth = useAuth();
  const toast = useToast();
  const confirmSwitch = useConfirmSwitch();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { password: '' },
  });

  const submission = useSubmission(form, async ({ password }) => {
    if (!(await confirmSwitch(server, username))) return;
    await auth.signIn(await resetPassword(route.params, password));
    toast.show(t('auth.passwordChanged'));
  });

  return (
    <FormScreen
      header={<ScreenHeader />}
      footer={<SubmitFooter label={t('auth.reset.submit')} {...submission} />}
    >
      <FormIntro
        title={t('auth.reset.title')}
        body={t('auth.reset.intro', { username, address: displayAddress(server.baseUrl) })}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
