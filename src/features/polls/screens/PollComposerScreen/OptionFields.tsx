import { POLL_LIMITS } from '@porchlight/contract';
import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormField, Icon, IconButton, Text, Touchable } from '../../../../shared/components';
import type { PollFormHandle } from './usePollForm';

const { min, max } = POLL_LIMITS.options;

export function OptionFields({ form }: { form: PollFormHandle }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });
  return (
    <View className="-mb-2 gap-2">
      <Text variant="small" weight="medium" tone="secondary">
        {t('polls.composer.options')}
      </Text>
      {fields.map(({ id }, index) => (
        <OptionField
          key={id}
          form={form}
          index={index}
          isLast={index === fields.length - 1}
          onRemove={fields.length > min ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < max ? (
        <Touchable
          aria-label={t('polls.composer.addOption')}
          onPress={() => append({ text: '' })}
          className="flex-row items-center gap-2 self-start"
        >
          <Icon name="add-circle-outline" tone="action" />
          <Text tone="action">{t('polls.composer.addOption')}</Text>
        </Touchable>
      ) : (
        <Text variant="small" tone="hint" className="pb-2">
          {t('polls.composer.full', { count: max })}
        </Text>
      )}
    </View>
  );
}

interface OptionFieldProps {
  form: PollFormHandle;
  index: number;
  isLast: boolean;
  onRemove: (() => void) | undefined;
}

function OptionField({ form, index, isLast, onRemove }: OptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const { isSubmitted } = useFormState({ control: form.control });
  const label = t('polls.composer.option', { number: index + 1 });
  return (
    <FormField
      control={form.control}
      name={`options.${index}.text`}
      hideLabel
      label={label}
      placeholder={label}
      multiline
      enterKeyHint={isLast ? 'done' : 'next'}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={isLast ? undefined : () => form.setFocus(`options.${index + 1}.text`)}
      // Changing one of two equal options mends the other.
      onChangeText={() => isSubmitted && void form.trigger('options')}
      trailing={
        onRemove && (
          <IconButton
            icon="close"
            label={t('common.removeNamed', { name: label })}
            iconSize={20}
            tone="hint"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
