import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconName } from '../basics/Icon';
import type { Tone } from '../basics/Text';
import { Touchable, type TouchableProps } from '../basics/Touchable';
import { buttonColors, type ButtonVariant } from './buttonColors';

const SIZES = {
  medium: { circle: 'size-11', icon: 24 },
  huge: { circle: 'size-16', icon: 28 },
} as const;

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  variant?: ButtonVariant;
  /** 44 or 64 across. */
  size?: keyof typeof SIZES;
  iconSize?: number;
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'medium',
  iconSize = SIZES[size].icon,
  tone = variant === 'plain' ? 'primary' : undefined,
  disabled = false,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const look = buttonColors(variant, tone, disabled);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      className={clsx(
        'items-center justify-center rounded-full',
        SIZES[size].circle,
        look.fill,
        className,
      )}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={look.tone} />
    </Touchable>
  );
}
