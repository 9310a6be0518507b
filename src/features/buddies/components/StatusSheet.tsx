import type { StatusRequest } from '@porchlight/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  FormField,
  InlineNotice,
  OfflinePill,
  SheetTitle,
  useSheets,
} from '../../../shared/components';
import { describeError, useIsOffline } from '../../../shared/services';
import { usePresences } from '../services/Presences';
import { EmojiField, ModeField } from './statusFields';

interface StatusSheetProps {
  form: UseFormReturn<StatusRequest>;
  onChooseEmoji: () => void;
}

export function StatusSheet({ form, onChooseEmoji }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheets = useSheets();
  const presences = usePresences();
  const isOffline = useIsOffline();
  const { control } = form;
  const emoji = useWatch({ control, name: 'emoji' });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (status: StatusRequest) => presences.setStatus(status),
    onSuccess: (_answer, status) => form.reset(status),
  });

  function save(status: StatusRequest): void {
    mutate(status, { onSuccess: () => void sheets.close() });
  }

  function submit(): void {
    void form.handleSubmit(save)();
  }

  return (
    <View className="gap-4">
      <SheetTitle>{t('buddies.status.title')}</SheetTitle>
      <ModeField control={control} />
      <View className="flex-row items-start gap-2">
        <EmojiField emoji={emoji} onPress={onChooseEmoji} />
        <FormField
          control={control}
          name="text"
          label={t('buddies.status.text')}
          hideLabel
          placeholder={t('buddies.status.placeholder')}
          enterKeyHint="done"
          onSubmitEditing={submit}
          className="flex-1"
        />
      </View>
      {isOffline && <OfflinePill message={t('buddies.status.offline')} />}
      {error && !isOffline && <InlineNotice kind="error" message={describeError(error, t)} />}
      <View className="flex-row gap-3">
        <Button
          label={t('buddies.status.clear')}
          variant="quiet"
          disabled={isOffline || isPending}
          onPress={() => save({ mode: form.getValues('mode'), text: '', emoji: null })}
          className="flex-1"
        />
        <Button
          label={t('common.save')}
          disabled={isOffline}
          loading={isPending}
          onPress={submit}
          className="flex-1"
        />
      </View>
    </View>
  );
}
