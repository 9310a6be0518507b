import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../basics/Icon';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Omit<TextFieldProps, 'leading' | 'trailing' | 'hideLabel'> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      hideLabel
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} tone="hint" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            iconSize={20}
            tone="hint"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
