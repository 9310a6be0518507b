import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../theme/tokens';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input in the app's type and colours, with no frame or label. It fills its row. */
export function BareInput({ className, ...props }: BareInputProps): ReactElement {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.hint}
      cursorColor={colors.action}
      selectionColor={colors['switch-on']}
      className={clsx('min-w-0 flex-1 py-3 font-regular text-input text-primary', className)}
      {...props}
    />
  );
}
