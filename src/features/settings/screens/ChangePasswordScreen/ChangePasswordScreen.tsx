import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordSchema } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  PasswordField,
  ScreenHeader,
  Text,
  useToast,
} from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useClient, useIsOffline } from '../../../../shared/services';
import { NewPasswordField, SubmitFooter, useSubmission } from '../../../auth';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const { api } = useClient();
  const toast = useToast();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const submission = useSubmission(form, async (passwords) => {
    await api.put('/account/password', passwords);
    toast.show(t('auth.passwordChanged'));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.password.title')} />}
      footer={<SubmitFooter label={t('common.save')} isOffline={isOffline} {...submission} />}
    >
      <Text tone="secondary">{t('settings.password.intro')}</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('settings.password.current')}
        hint={t('settings.password.currentHint')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword')}
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
