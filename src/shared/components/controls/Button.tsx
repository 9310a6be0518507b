import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../theme/tokens';
import { Icon, type IconName } from '../basics/Icon';
import { Text, type TextProps, type Tone } from '../basics/Text';
import { Touchable, type TouchableProps } from '../basics/Touchable';
import { buttonColors, type ButtonVariant } from './buttonColors';

const SIZES = {
  large: { pill: 'min-h-13 px-5', text: 'body', icon: 20 },
  medium: { pill: 'min-h-11 px-4', text: 'small', icon: 18 },
  small: { pill: 'min-h-9 px-4', text: 'small', icon: 16 },
} as const;

export interface ButtonProps
  extends
    Omit<TouchableProps, 'children'>,
    Pick<TextProps, 'maxFontSizeMultiplier' | 'numberOfLines'> {
  label: string;
  variant?: ButtonVariant;
  /** 52, 44 or 36 high. The target is never under 44. */
  size?: keyof typeof SIZES;
  /** Overrides the label's colour, as on a quiet "Revoke". */
  tone?: Tone;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  variant = 'action',
  size = 'large',
  tone,
  icon,
  loading = false,
  disabled = false,
  maxFontSizeMultiplier,
  numberOfLines,
  className,
  ...props
}: ButtonProps): ReactElement {
  const look = buttonColors(variant, tone, disabled);
  const sizes = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      className={clsx('justify-center', className)}
      {...props}
    >
      <View
        className={clsx(
          'flex-row items-center justify-center gap-2 rounded-button py-1.5',
          sizes.pill,
          look.fill,
        )}
      >
        {loading && <ActivityIndicator aria-hidden color={colors[look.tone]} />}
        {!loading && icon && <Icon name={icon} size={sizes.icon} tone={look.tone} />}
        <Text
          variant={sizes.text}
          weight="display"
          tone={look.tone}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          numberOfLines={numberOfLines}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
