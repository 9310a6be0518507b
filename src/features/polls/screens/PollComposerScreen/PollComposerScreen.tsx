import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  FieldError,
  FormField,
  FormScreen,
  ListGroup,
  ScreenHeader,
  SwitchRow,
} from '../../../../shared/components';
import type { ScreenProps } from '../../../../shared/navigation/routes';
import { ClosingTimeRow } from './ClosingTimeRow';
import { OptionFields } from './OptionFields';
import { usePollForm } from './usePollForm';

export function PollComposerScreen({ route }: ScreenProps<'PollComposer'>): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = usePollForm(route.params);
  const { control } = form;
  const multi = useController({ control, name: 'multi' }).field;
  const closesAt = useController({ control, name: 'closesAt' });
  const timeError = closesAt.fieldState.error?.message;

  return (
    <FormScreen
      header={<ScreenHeader leading="close" title={t('polls.composer.title')} />}
      footer={<Button label={t('polls.composer.post')} onPress={submit} />}
    >
      <FormField
        control={control}
        name="question"
        label={t('polls.composer.question')}
        placeholder={t('polls.composer.questionPlaceholder')}
        autoFocus={route.params.unsentId === undefined}
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('options.0.text')}
      />
      <OptionFields form={form} />
      <View className="gap-1.5">
        <ListGroup>
          <SwitchRow
            title={t('polls.composer.multi')}
            value={multi.value}
            onValueChange={multi.onChange}
          />
          <ClosingTimeRow value={closesAt.field.value} onChange={closesAt.field.onChange} />
        </ListGroup>
        {timeError ? <FieldError message={timeError} /> : null}
      </View>
    </FormScreen>
  );
}
