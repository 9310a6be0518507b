import { LIMITS, type CreateInviteRequest } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SheetTitle } from '../../../../../shared/components';
import { useClient, useIsOffline } from '../../../../../shared/services';
import { SubmitFooter } from '../../../../auth';
import { Stepper } from '../../../components/Stepper';
import { useSheetSubmission } from '../../../hooks/useSheetSubmission';
import { createInvite } from '../../../services/invites';

export function NewInviteSheet({ onCreated }: { onCreated: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useIsOffline();
  const form = useForm<CreateInviteRequest>({ defaultValues: { expiresInDays: 7, maxUses: 1 } });
  const [days, uses] = useWatch({ control: form.control, name: ['expiresInDays', 'maxUses'] });
  const submission = useSheetSubmission(form, async (request) => {
    onCreated((await createInvite(client, request)).code);
  });

  return (
    <View className="gap-5">
      <SheetTitle>{t('admin.invites.create.title')}</SheetTitle>
      <Stepper
        label={t('admin.invites.create.lasts')}
        value={days}
        describe={(count) => t('admin.invites.create.days', { count })}
        range={LIMITS.inviteDays}
        shortcuts={[1, 3, 7, 14, 30]}
        onChange={(value) => form.setValue('expiresInDays', value)}
      />
      <Stepper
        label={t('admin.invites.create.admits')}
        value={uses}
        describe={(count) => t('admin.invites.create.people', { count })}
        range={LIMITS.inviteUses}
        shortcuts={[1, 5, 10, 25, 50]}
        onChange={(value) => form.setValue('maxUses', value)}
      />
      <SubmitFooter
        label={t('admin.invites.create.submit')}
        isOffline={isOffline}
        {...submission}
      />
    </View>
  );
}
