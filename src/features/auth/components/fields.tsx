import { LIMITS } from '@porchlight/contract';
import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, PasswordField, Text } from '../../../shared/components';

type FieldProps<Values extends FieldValues, Parsed> = Omit<
  ComponentProps<typeof FormField<Values, Parsed>>,
  'label'
>;

export function AddressField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.address')}
      placeholder={t('auth.addressPlaceholder')}
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}

export function UsernameField<Values extends FieldValues, Parsed>(
  props: FieldProps<Values, Parsed>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      label={t('auth.username')}
      leading={
        <Text aria-hidden tone="hint">
          @
        </Text>
      }
      autoCapitalize="none"
      autoComplete="username"
      textContentType="username"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

/** The last field of its form. */
export function NewPasswordField<Values extends FieldValues, Parsed>(
  props: ComponentProps<typeof PasswordField<Values, Parsed>>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      hint={t('auth.passwordHint', { min: LIMITS.password.min })}
      autoComplete="new-password"
      passwordRules={`minlength: ${LIMITS.password.min};`}
      returnKeyType="go"
      {...props}
    />
  );
}
