import { zodResolver } from '@hookform/resolvers/zod';
import { updateProfileSchema, type User } from '@porchlight/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, FormScreen, ScreenHeader } from '../../../../shared/components';
import { useAskBeforeLeaving } from '../../../../shared/hooks/useAskBeforeLeaving';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { useClient, useIsOffline } from '../../../../shared/services';
import { SubmitFooter, useSubmission } from '../../../auth';
import { receiveMember, useSelf } from '../../../members';
import { AvatarEditor } from './AvatarEditor';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const me = useSelf();
  const isOffline = useIsOffline();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(updateProfileSchema),
    defaultValues: { displayName: me?.displayName ?? '' },
  });

  const submission = useSubmission(form, async (profile) => {
    receiveMember(client, await client.api.patch<User>('/account', profile));
    setIsSaved(true);
  });

  useAskBeforeLeaving(form.formState.isDirty && !isSaved, {
    title: t('settings.profile.discard.title'),
    confirmLabel: t('settings.profile.discard.confirm'),
    cancelLabel: t('settings.profile.discard.cancel'),
  });
  // It leaves a render after saving, once the question above is switched off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <FormScreen
      header={<ScreenHeader title={t('settings.profile.title')} />}
      footer={<SubmitFooter label={t('common.save')} isOffline={isOffline} {...submission} />}
    >
      <AvatarEditor />
      <FormField
        control={form.control}
        name="displayName"
        label={t('auth.displayName')}
        hint={me && t('settings.profile.nameHint', { username: me.username })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submission.onSubmit}
      />
    </FormScreen>
  );
}
