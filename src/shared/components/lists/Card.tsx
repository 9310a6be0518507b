import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** False leaves the padding to `className`. */
  padded?: boolean;
}

export function Card({ padded = true, className, ...props }: CardProps): ReactElement {
  return (
    <View
      className={clsx(
        'rounded-card border border-card-outline bg-card',
        padded && 'p-4',
        className,
      )}
      {...props}
    />
  );
}
