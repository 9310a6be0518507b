import { zodResolver } from '@hookform/resolvers/zod';
import { deleteAccountSchema, wouldLeaveNoHost } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  InlineNotice,
  PasswordField,
  ScreenHeader,
  useConfirm,
  useToast,
} from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useClient, useIsOffline } from '../../../../shared/services';
import { SubmitFooter, useSubmission } from '../../../auth';
import { useMembers } from '../../../members';
import { WhatGoes } from './WhatGoes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { api, tokens, userId } = useClient();
  const { data: members = [] } = useMembers();
  const confirm = useConfirm();
  const toast = useToast();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(deleteAccountSchema),
    defaultValues: { password: '' },
  });

  const submission = useSubmission(form, async ({ password }) => {
    const isSure = await confirm({
      title: t('settings.deletion.confirmTitle'),
      body: t('settings.deletion.confirmBody'),
      confirmLabel: t('settings.deletion.confirm'),
      danger: true,
    });
    if (!isSure) return;
    await api.delete('/account', { password });
    tokens.reportDeleted();
    toast.show(t('settings.deletion.done'));
  });

  const title = t('settings.deletion.title');
  if (wouldLeaveNoHost(members, userId)) {
    const chooseHost = {
      label: t('settings.deletion.chooseHost'),
      onPress: () => navigation.navigate('HostAdmin', { segment: 'members' }),
    };
    return (
      <FormScreen header={<ScreenHeader title={title} />}>
        <InlineNotice message={t('settings.deletion.lastHost')} action={chooseHost} />
        <WhatGoes />
      </FormScreen>
    );
  }

  return (
    <FormScreen
      header={<ScreenHeader title={title} />}
      footer={<SubmitFooter label={title} danger isOffline={isOffline} {...submission} />}
    >
      <WhatGoes />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deletion.passwordHint')}
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
