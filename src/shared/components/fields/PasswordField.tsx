import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { FormField, type FormFieldProps } from './FormField';

/** For a password being chosen, pass `autoComplete="new-password"`. */
export function PasswordField<Values extends FieldValues, Parsed = Values>(
  props: Omit<FormFieldProps<Values, Parsed>, 'secureTextEntry' | 'trailing'>,
): ReactElement {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          iconSize={20}
          tone="hint"
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
