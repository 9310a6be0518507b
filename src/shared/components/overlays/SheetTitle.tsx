import type { ReactElement } from 'react';
import { Text } from '../basics/Text';

export function SheetTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="heading" className="pt-1 text-left">
      {children}
    </Text>
  );
}
