import { clsx } from 'clsx';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/Text';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError } from './FieldError';

export interface TextFieldProps extends BareInputProps {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  leading?: ReactNode;
  /** A control of 44 at the end, such as an `IconButton`. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const outline = isFocused ? 'border-action' : 'border-field-outline';
  return (
    <View className={clsx('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="small" weight="medium" tone="secondary">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'min-h-13 flex-row items-center gap-2.5 rounded-field border bg-field pl-4',
          trailing ? 'pr-1' : 'pr-4',
          error ? 'border-danger' : outline,
        )}
      >
        {leading}
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          // Stretched, an input of several lines would put a single line at its top.
          className={clsx('px-0', !props.multiline && 'self-stretch')}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

function FieldNote({ error, hint }: Pick<TextFieldProps, 'error' | 'hint'>): ReactElement | null {
  if (error) return <FieldError message={error} />;
  if (!hint) return null;
  return (
    <Text variant="small" tone="hint">
      {hint}
    </Text>
  );
}
