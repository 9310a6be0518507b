import type { User } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InlineNotice } from '../../../../shared/components';
import { removeLocalFiles } from '../../../../shared/device/files';
import { isKept } from '../../../../shared/device/pickers';
import { describeError, uploadFile, useClient, useIsOffline } from '../../../../shared/services';
import { MemberAvatar, receiveMember, useSelf } from '../../../members';

/** A photo is saved as soon as it is chosen, so the circle shows what the others see. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation();
  const client = useClient();
  const isOffline = useIsOffline();
  const hasPhoto = Boolean(useSelf()?.avatarUrl);
  const [problem, setProblem] = useState<string | null>(null);

  async function choosePhoto(): Promise<void> {
    const { files, pickers } = client.device;
    const [file] = await pickers.fromLibrary({ limit: 1, photosOnly: true });
    if (!file) return;
    if (!isKept(file)) return setProblem(t(`settings.profile.${file.refusal}`));
    try {
      receiveMember(client, await uploadFile<User>(client, '/account/avatar', { file }));
    } finally {
      removeLocalFiles(files, [file]);
    }
  }

  async function removePhoto(): Promise<void> {
    receiveMember(client, await client.api.delete<User>('/account/avatar'));
  }

  const reporting = {
    onMutate: () => setProblem(null),
    onError: (error: unknown) => setProblem(describeError(error, t)),
  };
  const choice = useMutation({ mutationFn: choosePhoto, ...reporting });
  const removal = useMutation({ mutationFn: removePhoto, ...reporting });

  return (
    <View className="gap-3 pt-2">
      <View className="items-center">
        <MemberAvatar userId={client.userId} size={112} />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={t('settings.profile.choosePhoto')}
          variant="quiet"
          size="small"
          disabled={isOffline || removal.isPending}
          loading={choice.isPending}
          onPress={() => choice.mutate()}
        />
        {hasPhoto && (
          <Button
            label={t('settings.profile.removePhoto')}
            variant="quiet"
            size="small"
            tone="danger"
            disabled={isOffline || choice.isPending}
            loading={removal.isPending}
            onPress={() => removal.mutate()}
          />
        )}
      </View>
      {problem !== null && <InlineNotice kind="error" message={problem} />}
    </View>
  );
}
