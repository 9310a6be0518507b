import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '../basics/Text';

type SectionLabelProps = Pick<TextProps, 'children' | 'tone' | 'className'>;

export function SectionLabel({
  children,
  tone = 'hint',
  className,
}: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="caption"
      weight="medium"
      tone={tone}
      className={clsx('uppercase tracking-[1px]', className)}
    >
      {children}
    </Text>
  );
}
